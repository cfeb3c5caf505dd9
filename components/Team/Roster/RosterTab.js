import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {hasPermission, PERMISSIONS} from '../../../constants/permissions';
import {colors, spacing} from '../../../constants/theme';
import {usePlayers} from '../../../services/api/players';
import {refetchActiveQueries} from '../../../services/api/refetchActiveQueries';
import {useIsOnline} from '../../../services/api/useIsOnline';
import {Button} from '../../Common/Button';
import {Divider} from '../../Common/Divider';
import {formatCount} from '../../Common/formatting';
import {IconButton} from '../../Common/IconButton';
import {PermissionGate} from '../../Common/PermissionGate';
import {QueryView} from '../../Common/QueryView';
import {ScrollContent} from '../../Common/ScrollContent';
import {SectionHeader} from '../../Common/SectionHeader';
import {StateView} from '../../Common/StateView';
import {TextLink} from '../../Common/TextLink';
import {useSheet} from '../../Common/useSheet';
import {InviteCodeCard} from '../Members/InviteCodeCard';
import {MembershipNotice} from '../Members/MembershipNotice';
import {PlayerHeadline} from './PlayerHeadline';
import {PlayerMenu} from './PlayerMenu';
import {PlayerRow} from './PlayerRow';
import {PlayerSheet} from './PlayerSheet';

export function RosterTab({team}) {
  const navigation = useNavigation();
  const playersQuery = usePlayers(team.id);
  const isOffline = !useIsOnline();
  const playerSheet = useSheet();
  const menu = useSheet();
  const canEdit = hasPermission(team, PERMISSIONS.editRoster);

  const addProps = {
    label: 'Add player',
    icon: 'plus',
    disabled: isOffline,
    onPress: playerSheet.open,
  };
  const pasteButton = (
    <Button
      label="Paste a roster"
      icon="clipboard-text-outline"
      variant="outline"
      disabled={isOffline}
      onPress={() => navigation.navigate('PasteRoster', {teamId: team.id})}
    />
  );

  const renderEmptyRoster = () => (
    <StateView
      isCompact
      icon="tshirt-crew-outline"
      title="No players yet"
      message={
        canEdit
          ? 'Jersey numbers tell Rallyline who made each play.'
          : 'The roster appears here once the coach adds it.'
      }>
      {canEdit && (
        <>
          <Button {...addProps} />
          {pasteButton}
        </>
      )}
    </StateView>
  );

  const renderMenuButton = player => (
    <IconButton
      icon="dots-vertical"
      label={`Options for ${player.name}`}
      color={colors.textMuted}
      disabled={isOffline}
      onPress={() => menu.openFor(player)}
      style={styles.menuButton}
    />
  );

  const renderPlayers = players => (
    <>
      <View>
        <SectionHeader title={formatCount(players.length, 'player')} style={styles.header}>
          {canEdit && <TextLink {...addProps} />}
        </SectionHeader>
        {players.map((player, index) => (
          <Fragment key={player.id}>
            {index > 0 && <Divider />}
            <PlayerRow
              player={player}
              value={<PlayerHeadline player={player} />}
              onPress={() => navigation.navigate('Player', {playerId: player.id})}
              trailing={canEdit && renderMenuButton(player)}
            />
          </Fragment>
        ))}
      </View>
      {canEdit && pasteButton}
    </>
  );

  return (
    <>
      <QueryView query={playersQuery} subject="The roster" hasOfflineBanner={false}>
        {players => (
          <ScrollContent onRefresh={refetchActiveQueries}>
            <PermissionGate team={team} permission={PERMISSIONS.inviteMembers}>
              <InviteCodeCard team={team} />
            </PermissionGate>
            <MembershipNotice team={team} />
            {players.length === 0 ? renderEmptyRoster() : renderPlayers(players)}
          </ScrollContent>
        )}
      </QueryView>
      <PlayerSheet {...playerSheet.props} team={team} player={playerSheet.subject} />
      {menu.subject && (
        <PlayerMenu {...menu.props} player={menu.subject} onEdit={playerSheet.openFor} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 44, marginTop: -spacing.sm},
  menuButton: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});
