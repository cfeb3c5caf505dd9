import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {colors, fonts} from '../../constants/theme';
import {DISCIPLINE_LABELS} from '../../constants/volleyball';
import {useTeams} from '../../services/api/teams';
import {ClubCards} from '../Club/ClubCards';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';
import {describeTeam} from '../Team/describeTeam';
import {formatInviteCode} from '../Team/inviteCode';
import {useRecordText} from '../Team/Matches/useRecordText';
import {useOpenTeam} from '../Team/useOpenTeam';

/** The user's own teams and their clubs. A club's other teams are listed on its dashboard. */
export function TeamList({activeTeam}) {
  const navigation = useNavigation();
  const {data: teams = []} = useTeams();
  const ownTeams = teams.filter(team => team.isMember || team.id === activeTeam.id);
  const hasSeveralSeasons = ownTeams.some(team => team.season !== activeTeam.season);
  return (
    <Section
      title="Your teams"
      actionLabel="Create or join"
      onAction={() => navigation.navigate('TeamSetup')}>
      <ListCard>
        {ownTeams.map(team => (
          <TeamRow
            key={team.id}
            team={team}
            isActive={team.id === activeTeam.id}
            isSeasonShown={hasSeveralSeasons}
          />
        ))}
      </ListCard>
      <ClubCards />
    </Section>
  );
}

function TeamRow({team, isActive, isSeasonShown}) {
  const openTeam = useOpenTeam();
  const recordText = useRecordText(team.id);
  const subtitle = team.inviteCode ? (
    <>
      {isSeasonShown ? team.season : DISCIPLINE_LABELS[team.discipline]} · Invite code{' '}
      <Text variant="caption" color={colors.textSecondary} style={styles.inviteCode}>
        {formatInviteCode(team.inviteCode)}
      </Text>
    </>
  ) : (
    describeTeam(team)
  );
  return (
    <ListRow
      leading={<TeamCrest name={team.name} side={isActive ? 'home' : 'neutral'} size={40} />}
      title={team.name}
      subtitle={subtitle}
      value={recordText && <Text variant="title">{recordText}</Text>}
      onPress={() => openTeam(team.id)}
    />
  );
}

const styles = StyleSheet.create({
  inviteCode: {fontFamily: fonts.semiBold},
});
