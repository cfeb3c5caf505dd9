import {colors} from '../../constants/theme';
import {ATTACK_OUTCOMES} from '../Charts/OutcomeCounts';
import {ShareBar} from '../Charts/ShareBar';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';
import {formatEfficiency} from '../Stats/statFormats';
import {RouteMapLayout, SideFigure} from './RouteMapLayout';

const SKILL = {
  mapName: 'Attack routes',
  title: 'Attacks',
  noun: 'attack',
  stat: 'attackAttempts',
  outcomes: ATTACK_OUTCOMES,
};
const DIRECTION_NAMES = {cross: 'Cross', middle: 'Middle', line: 'Line'};
const FULL_BAR_EFFICIENCY = 0.8;

export function AttackRoutesMap(props) {
  const {
    heatmap: {match, season},
    teamSide,
    onPlay,
  } = props;
  const describeSeason = breakdown =>
    breakdown && `Season ${formatEfficiency(breakdown.efficiency)}`;
  const headline = {
    value: formatEfficiency(match.total.efficiency),
    captions: [`on ${formatCount(match.total.attempts, 'attempt')}`, describeSeason(season?.total)],
  };

  function renderDirection({direction, attempts, efficiency, flaggedCount}, index) {
    const name = DIRECTION_NAMES[direction];
    const value = formatEfficiency(efficiency);
    const seasonText = describeSeason(season?.directions[index]);
    return (
      <SideFigure
        key={direction}
        title={`${name} · ${attempts}`}
        value={value}
        label={`${name}: efficiency ${value} on ${formatCount(attempts, 'attempt')}. ${seasonText ?? ''}`}
        isFlagged={flaggedCount > 0}
        hasClips={attempts > 0}
        onPress={() => onPlay(`${name} attacks`, {stats: [SKILL.stat], direction})}>
        <ShareBar fraction={efficiency / FULL_BAR_EFFICIENCY} color={colors[teamSide]} />
        {seasonText && (
          <Text variant="caption" color={colors.textMuted}>
            {seasonText}
          </Text>
        )}
      </SideFigure>
    );
  }

  return (
    <RouteMapLayout skill={SKILL} headline={headline} {...props}>
      {match.directions.map(renderDirection)}
    </RouteMapLayout>
  );
}
