import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {ScrollContent} from '../Common/ScrollContent';
import {EmptyTab} from './EmptyTab';
import {MatchComparison} from './MatchComparison';
import {MatchPicker} from './MatchPicker';
import {usePlayPlayerClips} from './usePlayPlayerClips';

const SIDES = [
  {name: 'First match', color: colors.accent, textColor: colors.accentText, align: 'left'},
  {name: 'Second match', color: colors.textPrimary, textColor: colors.textPrimary, align: 'right'},
];

// A match with no winner may be a short clip, which compares poorly.
function findMatchOrLatest(matches, matchId) {
  return (
    matches.find(match => match.matchId === matchId) ??
    matches.findLast(match => match.winner) ??
    matches.at(-1)
  );
}

/** Two of the player's matches side by side, at first the latest two that were finished. */
export function CompareTab({player, stats: {matches}, initialMatchId}) {
  const [matchIds, setMatchIds] = useState([initialMatchId]);
  const playClips = usePlayPlayerClips(player);
  if (matches.length < SIDES.length) {
    return (
      <EmptyTab
        icon="compare-horizontal"
        title="Comparing needs two matches"
        message={`They appear side by side once #${player.jersey} has played in two analyzed matches.`}
      />
    );
  }
  const firstMatch = findMatchOrLatest(matches, matchIds[0]);
  const otherMatches = matches.filter(match => match !== firstMatch);
  const pair = [firstMatch, findMatchOrLatest(otherMatches, matchIds[1])];
  const sides = SIDES.map((side, index) => ({...side, match: pair[index]}));

  /** Picking the match of the other side swaps the two. */
  function selectMatch(sideIndex, matchId) {
    const currentIds = pair.map(match => match.matchId);
    const nextIds = currentIds.map(id => (id === matchId ? currentIds[sideIndex] : id));
    nextIds[sideIndex] = matchId;
    setMatchIds(nextIds);
  }

  return (
    <ScrollContent onRefresh={refetchActiveQueries} contentStyle={styles.content}>
      <View style={styles.pickers}>
        {sides.map((side, index) => (
          <MatchPicker
            key={side.name}
            side={side}
            matches={matches}
            onSelect={matchId => selectMatch(index, matchId)}
          />
        ))}
      </View>
      <MatchComparison sides={sides} position={player.position} onPlay={playClips} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  pickers: {flexDirection: 'row', gap: spacing.sm},
});
