import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {StatTile, StatTileRow} from '../Charts/StatTile';
import {Card} from '../Common/Card';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {SkillRows} from '../ScoreSheet/SkillRows';
import {EmptyTab} from './EmptyTab';
import {LatestHighlights} from './LatestHighlights';
import {PersonalBests} from './PersonalBests';
import {getKeyFigures, hasFigureClips} from './playerFigures';
import {PlayerTrends} from './PlayerTrends';
import {usePlayPlayerClips} from './usePlayPlayerClips';

export function SeasonTab({player, stats}) {
  const playClips = usePlayPlayerClips(player);
  const {totals, matches, bests} = stats;
  if (matches.length === 0) {
    return (
      <EmptyTab
        icon="chart-line"
        title="No stats yet"
        message={`They appear once #${player.jersey} has played in an analyzed match.`}
      />
    );
  }
  return (
    <ScrollContent onRefresh={refetchActiveQueries}>
      <StatTileRow>
        {getKeyFigures(player.position).totalFigures.map(figure => (
          <StatTile
            key={figure.field}
            label={figure.name}
            value={totals[figure.field]}
            onPress={hasFigureClips(totals, figure) ? () => playClips(figure) : undefined}
          />
        ))}
      </StatTileRow>
      <PlayerTrends stats={stats} position={player.position} onPlay={playClips} />
      {bests.length > 0 && <PersonalBests stats={stats} onPlay={playClips} />}
      <LatestHighlights player={player} />
      <Section title="Every touch">
        <Card style={styles.skills}>
          <SkillRows boxScore={totals} onPlay={(name, filter) => playClips({name, ...filter})} />
        </Card>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  skills: {paddingVertical: spacing.xs},
});
