import {useNavigation} from '@react-navigation/native';

import {formatCount, formatScore} from '../../Common/formatting';
import {JerseyBadge} from '../../Common/JerseyBadge';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {OptionSheet} from '../../Common/OptionSheet';
import {Section} from '../../Common/Section';
import {useSheet} from '../../Common/useSheet';
import {HistorySheet} from '../HistorySheet';
import {formatTouchCounts} from '../reviewFormats';
import {END_LABELS} from './courtEnds';
import {LineupSheet} from './LineupSheet';
import {SetScoresSheet} from './SetScoresSheet';
import {SideSheet} from './SideSheet';

function listJerseyOptions(players) {
  return players
    .filter(detected => detected.jerseyDetected !== null)
    .sort((first, second) => first.jerseyDetected - second.jerseyDetected)
    .map(({jerseyDetected, player, touchCounts}) => ({
      value: jerseyDetected,
      label: player.name,
      description: formatTouchCounts(touchCounts),
      leading: (
        <JerseyBadge
          jersey={jerseyDetected}
          isLibero={player.position === 'L'}
          isUnassigned={player.kind !== 'roster'}
        />
      ),
    }));
}

/** What holds for the whole match, whether or not the analysis has asked about it. */
export function SetupSection({match, review, onAssign}) {
  const navigation = useNavigation();
  const jerseySheet = useSheet();
  const scoresSheet = useSheet();
  const lineupSheet = useSheet();
  const sideSheet = useSheet();
  const historySheet = useSheet();
  const {players, lineups, frame, corrections} = review;
  const jerseyOptions = listJerseyOptions(players);

  return (
    <Section title="Whole match">
      <ListCard>
        {jerseyOptions.length > 0 && (
          <ListRow
            icon="tshirt-crew-outline"
            title="Jersey numbers"
            subtitle="For when players swapped shirts"
            onPress={jerseySheet.open}
          />
        )}
        <ListRow
          icon="scoreboard-outline"
          title="Final set scores"
          subtitle={match.sets.map(set => formatScore(set.pointsHome, set.pointsAway)).join(', ')}
          onPress={scoresSheet.open}
        />
        {match.discipline === 'indoor' && match.sets.length > 0 && (
          <ListRow
            icon="rotate-right"
            title="Starting line-up"
            subtitle={
              lineups.length > 0
                ? `Entered for ${formatCount(lineups.length, 'set')}`
                : 'Optional. Sharpens rotations and servers'
            }
            onPress={lineupSheet.open}
          />
        )}
        <ListRow
          icon="swap-vertical"
          title="Your side"
          subtitle={frame.homeEnd && `${END_LABELS[frame.homeEnd]} at the first serve`}
          onPress={sideSheet.open}
        />
        <ListRow
          icon="vector-square"
          title="Court and net"
          subtitle={frame.court ? 'Adjust them if positions look wrong' : 'Not found'}
          onPress={() => navigation.navigate('CourtEditor', {matchId: match.id})}
        />
        <ListRow
          icon="history"
          title="Corrections"
          subtitle={corrections[0]?.summary ?? 'None yet'}
          onPress={historySheet.open}
        />
      </ListCard>
      <OptionSheet
        {...jerseySheet.props}
        title="Jersey numbers"
        options={jerseyOptions}
        onSelect={jersey => onAssign(players.find(detected => detected.jerseyDetected === jersey))}
      />
      <SetScoresSheet {...scoresSheet.props} match={match} />
      <LineupSheet {...lineupSheet.props} match={match} lineups={lineups} />
      <SideSheet {...sideSheet.props} match={match} />
      <HistorySheet {...historySheet.props} matchId={match.id} entries={corrections} />
    </Section>
  );
}
