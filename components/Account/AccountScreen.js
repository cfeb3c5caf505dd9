import {useMutation} from '@tanstack/react-query';
import {ActivityIndicator} from 'react-native';

import {colors} from '../../constants/theme';
import {
  deleteAccount,
  fetchAccountExport,
  logOutOtherDevices,
  useCurrentUser,
  useUpdateCurrentUser,
} from '../../services/api/account';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {useUploadQueue, useUploads} from '../../services/upload/useUploads';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {NameSheet} from '../Common/NameSheet';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {Switch} from '../Common/Switch';
import {showErrorToast, showToast} from '../Common/Toast';
import {useSheet} from '../Common/useSheet';
import {PasswordSheet} from './PasswordSheet';

const showError = error => showErrorToast(error.message);

export function AccountScreen() {
  const userQuery = useCurrentUser();
  const isOffline = !useIsOnline();
  return (
    <Screen header={<NavigationBar title="Account settings" subtitle={userQuery.data?.email} />}>
      <QueryView query={userQuery} subject="Your account">
        {user => (
          <ScrollContent>
            <DetailsSection user={user} disabled={isOffline} />
            <SecuritySection user={user} disabled={isOffline} />
            <DataSection disabled={isOffline} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function DetailsSection({user, disabled}) {
  const nameUpdate = useUpdateCurrentUser();
  const mailUpdate = useUpdateCurrentUser();
  const nameSheet = useSheet();
  return (
    <Section title="Details">
      <ListCard>
        <ListRow
          icon="account-outline"
          title="Name"
          value={user.displayName}
          disabled={disabled}
          onPress={nameSheet.open}
        />
        <ListRow
          icon="email-outline"
          title="Stream emails"
          subtitle="When a stream is scheduled or starts"
          trailing={
            <Switch
              label="Stream emails"
              value={(mailUpdate.isPending ? mailUpdate.variables : user).isStreamMailEnabled}
              disabled={disabled}
              onChange={isStreamMailEnabled =>
                mailUpdate.mutate({isStreamMailEnabled}, {onError: showError})
              }
            />
          }
        />
      </ListCard>
      <NameSheet
        {...nameSheet.props}
        title="Change name"
        label="Your name"
        name={user.displayName}
        onSubmit={displayName => nameUpdate.mutateAsync({displayName})}
      />
    </Section>
  );
}

function SecuritySection({user, disabled}) {
  const passwordSheet = useSheet();
  const devicesSheet = useSheet();
  return (
    <Section title="Security">
      <ListCard>
        <ListRow
          icon="lock-outline"
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          disabled={disabled}
          onPress={passwordSheet.open}
        />
        <ListRow
          icon="cellphone-remove"
          title="Sign out other devices"
          disabled={disabled}
          onPress={devicesSheet.open}
        />
      </ListCard>
      <PasswordSheet {...passwordSheet.props} user={user} />
      <ConfirmRequestSheet
        {...devicesSheet.props}
        title="Sign out other devices?"
        message="You stay signed in on this phone. A stream or upload running on another one stops."
        confirmLabel="Sign them out"
        onConfirm={logOutOtherDevices}
        onDone={() => showToast('Other devices signed out')}
      />
    </Section>
  );
}

function DataSection({disabled}) {
  const {sharing} = useServices();
  const uploads = useUploads();
  const uploadQueue = useUploadQueue();
  const deleteSheet = useSheet();
  const dataExport = useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        fileName: 'rallyline-account.json',
        mimeType: 'application/json',
        content: JSON.stringify(await fetchAccountExport(), null, 2),
      }),
    onError: showError,
  });

  // The server may refuse the deletion, so unsent video is removed only after it has succeeded.
  async function deleteAccountAndUploads() {
    await deleteAccount();
    await Promise.all(uploads.map(upload => uploadQueue.cancelUpload(upload.id)));
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon="tray-arrow-down"
          title="Export my data"
          trailing={dataExport.isPending && <ActivityIndicator color={colors.textMuted} />}
          disabled={disabled || dataExport.isPending}
          onPress={() => dataExport.mutate()}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          disabled={disabled}
          onPress={deleteSheet.open}
        />
      </ListCard>
      <ConfirmRequestSheet
        {...deleteSheet.props}
        title="Delete your account?"
        message="You leave every team, and your comments are deleted. A team or club with nobody else in it is deleted, with its videos, and so is any video that this phone has not sent. This can’t be undone."
        confirmLabel="Delete my account"
        isDestructive
        onConfirm={deleteAccountAndUploads}
      />
    </Section>
  );
}
