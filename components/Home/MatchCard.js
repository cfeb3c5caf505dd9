import {StyleSheet, View} from 'react-native';

import {colors, scaleSize, spacing} from '../../constants/theme';
import {useMatchUpload} from '../../services/upload/useUploads';
import {Card} from '../Common/Card';
import {formatDay, formatScore} from '../Common/formatting';
import {ResultBadge} from '../Common/ResultBadge';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';
import {describeMatchStatus} from '../Library/describeMatchStatus';
import {MatchThumbnail} from '../Library/MatchThumbnail';
import {useOpenMatch} from '../Library/useOpenMatch';

export const CARD_WIDTH = scaleSize(290);
export const CARD_FOOTER_HEIGHT = 64;

export function MatchCard({match, width = CARD_WIDTH}) {
  const openMatch = useOpenMatch(match);
  const {status, progress} = describeMatchStatus(match, useMatchUpload(match.id));
  const hasResult = status === 'ready' && match.setsHome + match.setsAway > 0;
  const subtitle = hasResult
    ? match.sets.map(set => formatScore(set.pointsHome, set.pointsAway)).join('  ')
    : formatDay(match.date);
  return (
    <Card onPress={openMatch} style={[styles.card, {width}]}>
      <MatchThumbnail
        match={match}
        status={status}
        progress={progress}
        width="100%"
        style={styles.thumbnail}
      />
      <View style={styles.footer}>
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={1}>
            vs {match.opponent}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {subtitle}
          </Text>
        </View>
        {hasResult ? (
          <ResultBadge match={match} />
        ) : (
          <StatusBadge status={status} style={styles.badge} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  thumbnail: {borderRadius: 0},
  footer: {
    minHeight: CARD_FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: {flex: 1},
  badge: {alignSelf: 'center'},
});
