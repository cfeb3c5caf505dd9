import {colors} from '../../constants/theme';
import {Notice} from '../Common/Notice';

const NOTICES_BY_STATUS = {
  draft: {
    icon: 'movie-open-outline',
    title: 'Not exported yet',
    message: 'Export it to get a video that you can share.',
  },
  rendering: {
    icon: 'movie-open-cog-outline',
    color: colors.accentText,
    title: 'Making the video',
    message: 'You can leave this screen, or the app. It keeps going.',
  },
  failed: {
    icon: 'alert-circle-outline',
    color: colors.danger,
    title: 'Couldn’t render',
    message: 'Something went wrong on our side. The clips and their order are safe.',
  },
};

const EMPTY_NOTICE = {
  icon: 'filmstrip-off',
  title: 'No clips left',
  message: 'The matches or touches in this reel have been deleted.',
};

/** Explains why `reel` has no video. */
export function ReelStatusNotice({reel}) {
  const notice = reel.clipCount === 0 ? EMPTY_NOTICE : NOTICES_BY_STATUS[reel.status];
  return notice ? <Notice {...notice} /> : null;
}
