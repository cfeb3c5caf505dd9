import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {ProgressBar} from '../Common/ProgressBar';
import {STATUS_STYLES} from '../Common/StatusBadge';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';

/** A match's still under its progress or failure. `status` and `progress` come from `describeMatchStatus`. */
export function MatchThumbnail({match, status, progress, ...thumbnailProps}) {
  const hasProgress = progress !== undefined;
  const {label, color} = STATUS_STYLES[status];
  return (
    <Thumbnail
      url={match.thumbnailUrl}
      durationSec={status === 'ready' ? match.durationSec : 0}
      isDimmed={hasProgress || status === 'failed'}
      {...thumbnailProps}>
      {status === 'failed' && <Icon name="alert-circle-outline" size={30} color={colors.danger} />}
      {hasProgress && (
        <>
          <Text variant="stat">{Math.floor(progress * 100)}%</Text>
          <ProgressBar progress={progress} label={label} color={color} style={styles.progressBar} />
        </>
      )}
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  progressBar: {position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm},
});
