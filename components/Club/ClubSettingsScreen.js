import {useNavigation} from '@react-navigation/native';

import {PERMISSIONS} from '../../constants/permissions';
import {colors} from '../../constants/theme';
import {
  useDeleteClub,
  useLeaveClub,
  useRemoveClubTeam,
  useRenameClub,
} from '../../services/api/clubs';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useAuthenticationStore} from '../../stores/authentication';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {NameSheet} from '../Common/NameSheet';
import {NavigationBar} from '../Common/NavigationBar';
import {PermissionGate} from '../Common/PermissionGate';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';
import {useSheet} from '../Common/useSheet';
import {describeTeam} from '../Team/describeTeam';
import {useClubWithTeams} from './useClubWithTeams';

const DELETE_PROMPT = {
  icon: 'trash-can-outline',
  verb: 'Delete',
  message:
    'The dashboard and the staff list are deleted. The teams carry on by themselves, with all their matches.',
};
const LEAVE_PROMPT = {
  icon: 'exit-to-app',
  verb: 'Leave',
  message:
    'You lose the dashboard and the club’s other teams. Your own teams stay in the club, and you stay on them.',
};

export function ClubSettingsScreen({route}) {
  const query = useClubWithTeams(route.params.clubId);
  const isOffline = !useIsOnline();
  return (
    <Screen header={<NavigationBar title="Club settings" subtitle={query.data?.club.name} />}>
      <QueryView query={query} subject="This club">
        {({club, clubTeams}) => (
          <ScrollContent>
            <PermissionGate club={club} permission={PERMISSIONS.manageClub}>
              <ClubNameCard club={club} disabled={isOffline} />
              {clubTeams.length > 0 && (
                <Section title="Teams">
                  <ListCard>
                    {clubTeams.map(team => (
                      <ClubTeamRow key={team.id} team={team} disabled={isOffline} />
                    ))}
                  </ListCard>
                </Section>
              )}
            </PermissionGate>
            <ClubExitCard club={club} disabled={isOffline} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function ClubNameCard({club, disabled}) {
  const renaming = useRenameClub(club.id);
  const sheet = useSheet();
  return (
    <>
      <ListCard>
        <ListRow
          icon="shield-star-outline"
          title="Name"
          value={club.name}
          disabled={disabled}
          onPress={sheet.open}
        />
      </ListCard>
      <NameSheet
        {...sheet.props}
        title="Rename club"
        label="Club name"
        name={club.name}
        onSubmit={renaming.mutateAsync}
      />
    </>
  );
}

function ClubTeamRow({team, disabled}) {
  const removal = useRemoveClubTeam(team.clubId, team.id);
  const sheet = useSheet();
  return (
    <>
      <ListRow
        leading={<TeamCrest name={team.name} side="neutral" size={40} />}
        title={team.name}
        subtitle={describeTeam(team)}
        trailing={
          <TextLink
            label="Remove"
            aria-label={`Remove ${team.name}`}
            disabled={disabled}
            onPress={sheet.open}
          />
        }
      />
      <ConfirmRequestSheet
        {...sheet.props}
        title={`Remove ${team.name} from the club?`}
        message="The team keeps its coaches, roster and matches. Only one of its coaches can add it again."
        confirmLabel="Remove from club"
        isDestructive
        onConfirm={removal.mutateAsync}
      />
    </>
  );
}

function ClubExitCard({club, disabled}) {
  const navigation = useNavigation();
  const userId = useAuthenticationStore(state => state.userId);
  const deletion = useDeleteClub(club.id);
  const leaving = useLeaveClub(club.id, userId);
  const sheet = useSheet();
  const isOwner = club.ownerId === userId;
  const {icon, verb, message} = isOwner ? DELETE_PROMPT : LEAVE_PROMPT;
  return (
    <>
      <ListCard>
        <ListRow
          icon={icon}
          title={`${verb} club`}
          isDestructive
          disabled={disabled}
          onPress={sheet.open}
        />
      </ListCard>
      {isOwner && (
        <Text variant="caption" color={colors.textMuted}>
          To hand the club over instead, tap a person’s role on the dashboard and choose Make owner.
        </Text>
      )}
      <ConfirmRequestSheet
        {...sheet.props}
        title={`${verb} ${club.name}?`}
        message={message}
        confirmLabel={`${verb} club`}
        isDestructive
        onConfirm={isOwner ? deletion.mutateAsync : leaving.mutateAsync}
        onDone={() => navigation.popToTop()}
      />
    </>
  );
}
