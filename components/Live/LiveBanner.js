import {useIsFocused, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useScore} from '../../services/api/score';
import {useViewerStore} from '../../stores/viewer';
import {Card} from '../Common/Card';
import {formatScore} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {VersusRow} from '../Common/VersusRow';

export function LiveBanner({match}) {
  const navigation = useNavigation();
  const areSpoilersHidden = useViewerStore(state => state.areSpoilersHidden);
  const {data: score} = useScore(match.id, {enabled: useIsFocused() && !areSpoilersHidden});
  const scoreboard = !areSpoilersHidden && score?.events.length > 0 ? score.scoreboard : null;
  return (
    <Card
      aria-label={`Watch ${match.teamName} vs ${match.opponent} live`}
      onPress={() => navigation.navigate('LiveViewer', {matchId: match.id})}
      style={styles.banner}>
      <Thumbnail url={match.thumbnailUrl} style={styles.picture}>
        <StatusBadge status="live" label="Live now" style={styles.badge} />
        <View style={styles.watch}>
          <Icon name="play" size={20} color={colors.background} />
          <Text variant="bodyStrong" color={colors.background}>
            Watch
          </Text>
        </View>
      </Thumbnail>
      <Card edgeColors={[colors.home, colors.away]} style={styles.teams}>
        <VersusRow homeName={match.teamName} awayName={match.opponent}>
          {scoreboard ? (
            <BannerScore {...scoreboard} />
          ) : (
            <Text variant="stat" color={colors.textMuted}>
              vs
            </Text>
          )}
        </VersusRow>
      </Card>
    </Card>
  );
}

function BannerScore({setNo, setsHome, setsAway, pointsHome, pointsAway}) {
  const renderPoints = (points, opposingPoints) => (
    <Text
      variant="score"
      color={points < opposingPoints ? colors.textSecondary : colors.textPrimary}
      maxFontSizeMultiplier={1}>
      {points}
    </Text>
  );
  return (
    <>
      <Text variant="label" color={colors.textSecondary}>
        Set {setNo} · Sets {formatScore(setsHome, setsAway)}
      </Text>
      <Text
        variant="score"
        color={colors.borderStrong}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.score}>
        {renderPoints(pointsHome, pointsAway)}–{renderPoints(pointsAway, pointsHome)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {padding: 0},
  picture: {borderRadius: 0},
  badge: {position: 'absolute', top: spacing.md, left: spacing.md},
  watch: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  // Digits have no descenders, so the score is lowered onto the crests' baseline.
  score: {marginBottom: -spacing.xs},
  teams: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    borderRadius: 0,
  },
});
