import {colors} from '../../constants/theme';
import {Card} from '../Common/Card';
import {formatDay, formatTime} from '../Common/formatting';
import {Text} from '../Common/Text';
import {VersusRow} from './VersusRow';

/** The teams, start time and location of a match that has no video yet. */
export function FixtureCard({match, startsAt}) {
  return (
    <Card variant="feature" edgeColors={[colors.home, colors.away]}>
      <VersusRow match={match}>
        <Text variant="label" color={colors.textSecondary}>
          {formatDay(startsAt)}
        </Text>
        <Text variant="display">{formatTime(startsAt)}</Text>
        {Boolean(match.location) && (
          <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
            {match.location}
          </Text>
        )}
      </VersusRow>
    </Card>
  );
}
