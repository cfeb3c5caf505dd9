import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {ROLE_LABELS} from '../../constants/roles';
import {colors, radii, spacing} from '../../constants/theme';
import {useCurrentUser} from '../../services/api/account';
import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {useClubs} from '../../services/api/clubs';
import {useTeams} from '../../services/api/teams';
import {useUploads} from '../../services/upload/useUploads';
import {CreateClubRow} from '../Club/CreateClubRow';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {Notice} from '../Common/Notice';
import {PersonHeader} from '../Common/PersonHeader';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {Skeleton} from '../Common/Skeleton';
import {TeamCrest} from '../Common/TeamCrest';
import {useSheet} from '../Common/useSheet';
import {LinkedAthletes} from '../Home/LinkedAthletes';
import {OwnReels} from '../Reel/OwnReels';
import {useNotificationPermission} from '../Schedule/useNotificationPermission';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {describeTeam} from '../Team/describeTeam';
import {useActiveTeam} from '../Team/useActiveTeam';
import {PasswordSheet} from './PasswordSheet';
import {SignOutButton} from './SignOutButton';

export function ProfileScreen() {
  const userQuery = useCurrentUser();
  const passwordSheet = useSheet();
  const skeleton = (
    <>
      <Skeleton width={88} height={88} radius={radii.pill} style={styles.centered} />
      <Skeleton width={160} height={24} style={styles.centered} />
      <Skeleton width={200} height={14} style={styles.centered} />
      <CardsSkeleton heights={[72, 212, 132]} />
    </>
  );
  return (
    <Screen hasTabBar>
      <QueryView query={userQuery} subject="Your profile" skeleton={skeleton}>
        {user => (
          <ScrollContent onRefresh={refetchActiveQueries}>
            <PersonHeader name={user.displayName} email={user.email} />
            {!user.isCurrentPasswordRequired && (
              <Notice
                icon="lock-outline"
                color={colors.accentText}
                title={user.hasPassword ? 'Forgot your password?' : 'You have no password'}
                message="You signed in by link, so you can choose a new one now."
                actionLabel="Set a password"
                onAction={passwordSheet.open}
              />
            )}
            <OwnAthletes />
            <OwnReels />
            <ProfileMenu />
            <Memberships />
            <SignOutButton />
            <PasswordSheet {...passwordSheet.props} user={user} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function OwnAthletes() {
  const team = useActiveTeam();
  return team?.athleteLinks.length > 0 && <LinkedAthletes team={team} />;
}

function ProfileMenu() {
  const navigation = useNavigation();
  const uploadCount = useUploads().length;
  const {permission} = useNotificationPermission();
  return (
    <ListCard>
      <ListRow
        icon="account-cog-outline"
        title="Account settings"
        onPress={() => navigation.navigate('Account')}
      />
      <ListRow
        icon="tray-arrow-up"
        title="Uploads"
        value={uploadCount > 0 && `${uploadCount} to send`}
        onPress={() => navigation.navigate('Uploads')}
      />
      <ListRow
        icon="bell-outline"
        title="Stream reminders"
        value={permission && (permission === 'granted' ? 'On' : 'Off')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <ListRow
        icon="qrcode-scan"
        title="Scan a scorer QR"
        onPress={() => navigation.navigate('ScanScorerCode')}
      />
    </ListCard>
  );
}

function Memberships() {
  const navigation = useNavigation();
  const {data: teams = []} = useTeams();
  const {data: clubs = []} = useClubs();
  return (
    <Section title="Teams and clubs">
      <ListCard>
        {teams
          .filter(team => team.isMember)
          .map(team => (
            <ListRow
              key={team.id}
              leading={<TeamCrest name={team.name} side="neutral" size={36} />}
              title={team.name}
              subtitle={describeTeam(team)}
              value={ROLE_LABELS[team.role]}
              onPress={() => navigation.navigate('TeamSettings', {teamId: team.id})}
            />
          ))}
        {clubs.map(club => (
          <ListRow
            key={club.id}
            leading={<TeamCrest name={club.name} size={36} />}
            title={club.name}
            subtitle="Club dashboard"
            value={ROLE_LABELS[club.role]}
            onPress={() => navigation.navigate('Club', {clubId: club.id})}
          />
        ))}
        <CreateClubRow />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  centered: {alignSelf: 'center', marginTop: spacing.lg},
});
