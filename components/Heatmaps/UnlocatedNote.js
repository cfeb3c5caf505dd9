import {colors} from '../../constants/theme';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';

/** Says that `count` touches are in the totals but not on the court. */
export function UnlocatedNote({count, noun}) {
  if (count === 0) {
    return null;
  }
  return (
    <Text variant="caption" color={colors.textMuted}>
      The court leaves out {formatCount(count, noun)} with no known position.
    </Text>
  );
}
