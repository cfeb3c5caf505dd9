import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {PERMISSIONS} from '../../constants/permissions';
import {colors, scaleSize, spacing} from '../../constants/theme';
import {useRetryAnalysis} from '../../services/api/matches';
import {useTeam} from '../../services/api/teams';
import {useMatchUpload} from '../../services/upload/useUploads';
import {formatCount, formatDay} from '../Common/formatting';
import {PermissionGate} from '../Common/PermissionGate';
import {ResultBadge} from '../Common/ResultBadge';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';
import {showErrorToast} from '../Common/Toast';
import {Touchable} from '../Common/Touchable';
import {describeMatchStatus} from './describeMatchStatus';
import {MatchThumbnail} from './MatchThumbnail';
import {useOpenMatch} from './useOpenMatch';

export const THUMBNAIL_WIDTH = scaleSize(128);
export const THUMBNAIL_ASPECT_RATIO = 1.6;

export const MatchRow = memo(function MatchRow({match}) {
  const openMatch = useOpenMatch(match);
  const upload = useMatchUpload(match.id);
  const {status, progress, detail} = describeMatchStatus(match, upload);
  const isReady = status === 'ready';
  return (
    <View>
      <Touchable onPress={openMatch} style={styles.row}>
        <MatchThumbnail
          match={match}
          status={status}
          progress={progress}
          width={THUMBNAIL_WIDTH}
          style={styles.thumbnail}
        />
        <View style={styles.details}>
          <Text variant="heading" numberOfLines={1}>
            vs {match.opponent}
          </Text>
          <View style={styles.subtitle}>
            <Text
              variant="caption"
              color={colors.textMuted}
              numberOfLines={1}
              style={styles.teamName}>
              {match.teamName}
            </Text>
            <Text variant="caption" color={colors.textMuted}>
              · {formatDay(match.date)}
            </Text>
          </View>
          <View style={styles.statusRow}>
            <StatusBadge status={status} style={styles.badge} />
            {isReady && match.setsHome + match.setsAway > 0 ? (
              <ResultBadge match={match} />
            ) : (
              <Text variant="caption" color={colors.textMuted}>
                {isReady ? formatCount(match.rallyCount, 'rally', 'rallies') : detail}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {!upload && status === 'failed' && match.isRetryable && <RetryButton match={match} />}
    </View>
  );
});

function RetryButton({match}) {
  const {data: team} = useTeam(match.teamId);
  const retry = useRetryAnalysis();
  return (
    <PermissionGate team={team} permission={PERMISSIONS.editMatches}>
      <TextLink
        label="Retry"
        aria-label={`Retry the analysis of ${match.opponent}`}
        icon="refresh"
        isLoading={retry.isPending}
        onPress={() => retry.mutate(match.id, {onError: error => showErrorToast(error.message)})}
        style={styles.retryButton}
      />
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm},
  thumbnail: {aspectRatio: THUMBNAIL_ASPECT_RATIO},
  details: {flex: 1},
  subtitle: {flexDirection: 'row', gap: spacing.xs},
  teamName: {flexShrink: 1},
  statusRow: {
    minHeight: 30,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: spacing.xs,
  },
  badge: {alignSelf: 'center'},
  // Lies over the status row but outside the row's button, so that screen readers reach it.
  retryButton: {position: 'absolute', right: 0, top: '50%'},
});
