/** @import {Reel} from '../../services/api/schema' */
import {colors} from '../../constants/theme';
import {formatCount, formatDay} from '../Common/formatting';
import {Text} from '../Common/Text';

const STATUS_COLORS = {rendering: colors.accentText, failed: colors.danger};

/** @param {Reel} reel */
function describeReel({status, clipCount, createdAt}) {
  const clips = formatCount(clipCount, 'clip');
  return {
    draft: clipCount === 0 ? 'No clips left' : `Not exported · ${clips}`,
    rendering: `Rendering · ${clips}`,
    ready: `${clips} · ${formatDay(createdAt)}`,
    failed: 'Couldn’t render. Try again.',
  }[status];
}

export function ReelCaption({reel}) {
  return (
    <Text variant="caption" color={STATUS_COLORS[reel.status] ?? colors.textMuted}>
      {describeReel(reel)}
    </Text>
  );
}
