import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useOwnShareLink, useSendShareLink} from '../../services/api/shareLinks';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../Common/Button';
import {FieldError} from '../Common/FieldError';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {LinkField} from './LinkField';
import {SaveButton, SaveStatus} from './SaveControls';
import {getLinkRequest, TARGET_TYPES} from './shareTargets';

/** The sheet's controls. `saving` is from `useSaveFile`; without `fileUrl` there is nothing to save. */
export function ShareActions({target, fileUrl, saving, onRevoke}) {
  const {clipboard, linkSharing} = useServices();
  const isOnline = useIsOnline();
  const request = getLinkRequest(target);
  const link = useOwnShareLink(request);
  const copying = useSendShareLink(request, clipboard.setText);
  const sending = useSendShareLink(request, linkSharing.shareText);

  function copyLink() {
    sending.reset();
    copying.mutate();
  }

  function sendLink() {
    copying.reset();
    sending.mutate();
  }

  return (
    <>
      <LinkField
        link={link}
        isLoading={copying.isPending}
        isCopied={copying.isSuccess}
        disabled={!isOnline || sending.isPending}
        onCopy={copyLink}
      />
      {isOnline ? (
        <Hint
          icon="link-variant"
          color={colors.textMuted}
          text={TARGET_TYPES[target.type].audience}
        />
      ) : (
        <Hint
          icon="cloud-off-outline"
          color={colors.warning}
          text="You’re offline. Reconnect to share or save."
        />
      )}
      <FieldError message={(copying.error ?? sending.error)?.message} />
      <SaveStatus saving={saving} />
      <Button
        label="Share link"
        icon="export-variant"
        isLoading={sending.isPending}
        disabled={!isOnline || copying.isPending}
        onPress={sendLink}
      />
      <View style={styles.secondaryActions}>
        {Boolean(fileUrl) && (
          <SaveButton
            label={target.type === 'stat' ? 'Save picture' : 'Save video'}
            fileUrl={fileUrl}
            saving={saving}
            disabled={!isOnline}
          />
        )}
        {link && (
          <Button
            label="Turn off link"
            icon="link-variant-off"
            variant="dangerText"
            isCompact
            disabled={!isOnline}
            onPress={() => onRevoke(link)}
          />
        )}
      </View>
    </>
  );
}

function Hint({icon, color, text}) {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} style={styles.hintText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {flexDirection: 'row', gap: spacing.sm},
  hintText: {flex: 1},
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginVertical: -spacing.sm,
  },
});
