import {FlatList, StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useRevokeShareLink, useShareLinks} from '../../services/api/shareLinks';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useAuthenticationStore} from '../../stores/authentication';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {Divider} from '../Common/Divider';
import {ListRow} from '../Common/ListRow';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';
import {showToast} from '../Common/Toast';
import {useRefreshControl} from '../Common/useRefreshControl';
import {useSheet} from '../Common/useSheet';
import {getPagingProps} from '../Library/getPagingProps';
import {formatExpiry, REVOKE_CONFIRMATION, REVOKE_TITLE} from './linkText';
import {getTargetRoute, TARGET_TYPES} from './shareTargets';

/** A team's working links: all of them for staff, and their own for everyone else. */
export function SharedLinksScreen({navigation, route}) {
  const linksQuery = useShareLinks(route.params.teamId);
  const refreshControl = useRefreshControl(linksQuery.refetch);
  const revocation = useRevokeShareLink();
  const revokeSheet = useSheet();
  return (
    <Screen header={<NavigationBar title="Shared links" />}>
      <QueryView query={linksQuery} subject="This list">
        {links =>
          links.length === 0 ? (
            <StateView
              icon="link-variant"
              title="No shared links"
              message="Links made with the share button appear here, where you can turn them off."
            />
          ) : (
            <FlatList
              data={links}
              renderItem={({item: link}) => (
                <LinkRow
                  link={link}
                  onOpen={() => navigation.navigate(...getTargetRoute(link))}
                  onRevoke={() => revokeSheet.openFor(link)}
                />
              )}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={
                <Text color={colors.textSecondary} style={styles.introduction}>
                  Anyone with one of these links can see what it shows, without an account.
                </Text>
              }
              refreshControl={refreshControl}
              indicatorStyle="white"
              contentContainerStyle={styles.list}
              {...getPagingProps(linksQuery, 'links')}
            />
          )
        }
      </QueryView>
      <ConfirmRequestSheet
        {...revokeSheet.props}
        {...REVOKE_CONFIRMATION}
        title={REVOKE_TITLE}
        onConfirm={() => revocation.mutateAsync(revokeSheet.subject.id)}
        onDone={() => showToast('Link turned off')}
      />
    </Screen>
  );
}

function LinkRow({link, onOpen, onRevoke}) {
  const isOnline = useIsOnline();
  const userId = useAuthenticationStore(state => state.userId);
  const {icon, label} = TARGET_TYPES[link.targetType];
  const creatorName = link.createdBy === userId ? 'you' : link.creatorName;
  const origin = creatorName ? `${label} shared by ${creatorName}` : label;
  return (
    <ListRow
      icon={icon}
      title={link.title}
      subtitle={`${origin}\n${formatExpiry(link)}`}
      onPress={onOpen}
      trailing={
        <TextLink
          label="Turn off"
          aria-label={`Turn off ${link.title}`}
          variant="dangerText"
          disabled={!isOnline}
          onPress={onRevoke}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {padding: spacing.gutter},
  introduction: {marginBottom: spacing.sm},
});
