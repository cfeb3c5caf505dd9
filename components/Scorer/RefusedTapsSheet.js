import {colors} from '../../constants/theme';
import {useScore} from '../../services/api/score';
import {computeScoreboard} from '../../services/score/computeScoreboard';
import {dropTaps, reapplyTaps} from '../../services/score/tapQueue';
import {Button} from '../Common/Button';
import {formatCount, formatScore} from '../Common/formatting';
import {QueuedSheet} from '../Common/QueuedSheet';
import {Text} from '../Common/Text';

function describeScore({setNo, pointsHome, pointsAway}) {
  return `${formatScore(pointsHome, pointsAway)} in set ${setNo}`;
}

function describeChoice({format, events, scoreboard}, taps) {
  const lastSeq = events.at(-1)?.seq ?? 0;
  const reapplied = taps.map(({event}, index) => ({...event, seq: lastSeq + 1 + index}));
  const result = computeScoreboard(format, [...events, ...reapplied]);
  const tapCount = formatCount(taps.length, 'unsent tap');
  return `The score is now ${describeScore(scoreboard)}. With your ${tapCount} it would be ${describeScore(result)}.`;
}

/** Resolves the queued `taps` of one match, the first of which the server refused. */
export function RefusedTapsSheet({taps}) {
  const [{matchId, refusal}] = taps;
  const isConflict = refusal.code === 'seq_conflict';
  const {data: score} = useScore(matchId, {enabled: isConflict});

  if (!isConflict) {
    return (
      <QueuedSheet title={`${formatCount(taps.length, 'tap')} couldn’t be counted`}>
        <Text color={colors.textSecondary}>{refusal.message}</Text>
        <Button label="OK" onPress={() => dropTaps(matchId)} />
      </QueuedSheet>
    );
  }
  return (
    <QueuedSheet title="Someone else changed the score">
      {score && <Text color={colors.textSecondary}>{describeChoice(score, taps)}</Text>}
      <Button label="Keep their score" onPress={() => dropTaps(matchId)} />
      <Button label="Add my taps" variant="outline" onPress={() => reapplyTaps(matchId)} />
    </QueuedSheet>
  );
}
