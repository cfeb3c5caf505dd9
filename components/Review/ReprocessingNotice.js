import {colors} from '../../constants/theme';
import {Notice} from '../Common/Notice';

export function ReprocessingNotice() {
  return (
    <Notice
      icon="progress-clock"
      color={colors.accentText}
      title="Updating this match"
      message="Stats refresh in a moment. Anything you correct meanwhile is kept."
    />
  );
}
