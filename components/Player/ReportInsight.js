import {StyleSheet, View} from 'react-native';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {Divider} from '../Common/Divider';
import {formatCount} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {Figure} from '../Stats/Figure';
import {FlaggedNote} from '../Stats/FlaggedNote';

const KIND_STYLES = {
  strength: {label: 'Strength', color: colors.success},
  improving: {label: 'Improving', color: colors.accentText},
  focus: {label: 'Work on next', color: colors.attack},
};

/** One claim of a report, with its numbers, its clips and any drill. */
export function ReportInsight({insight, onPlay}) {
  const {kind, title, figure, measure, evidence, references, drill} = insight;
  const {label, color} = KIND_STYLES[kind];
  const clipCount = formatCount(insight.clipCount, 'clip');
  return (
    <Card style={styles.card}>
      <Figure
        label={`${label}: ${title}, ${figure} ${measure}. ${evidence}. ${clipCount}`}
        onPress={onPlay}
        style={styles.claim}>
        <View style={styles.fill}>
          <Text variant="label" color={color}>
            {label}
          </Text>
          <View style={styles.figure}>
            <Text variant="display">{figure}</Text>
            <Text variant="caption" color={colors.textSecondary}>
              {measure}
            </Text>
          </View>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color={colors.textMuted}>
            {evidence}
          </Text>
        </View>
        <View style={styles.clips}>
          <Thumbnail url={insight.thumbnailUrl} style={styles.thumbnail} />
          <View style={styles.clipCount}>
            <Icon name="play" size={16} />
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {clipCount}
            </Text>
          </View>
        </View>
      </Figure>
      {references.length > 0 && <References references={references} />}
      <FlaggedNote flaggedCount={insight.flaggedCount} />
      {drill && <Drill drill={drill} />}
    </Card>
  );
}

function References({references}) {
  return (
    <>
      <Divider />
      <View>
        {references.map(({label, figure}) => (
          <View key={label} accessible style={styles.row}>
            <Text variant="caption" color={colors.textMuted} style={styles.fill}>
              {label}
            </Text>
            <Text variant="number" color={colors.textSecondary}>
              {figure}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function Drill({drill: {name, steps, goal}}) {
  return (
    <View style={styles.drill}>
      <Text variant="label" color={colors.accentText}>
        Try this drill
      </Text>
      <Text variant="title">{name}</Text>
      <Text color={colors.textSecondary}>{steps}</Text>
      <View style={[styles.row, styles.goal]}>
        <Icon name="target" size={18} color={colors.success} />
        <Text variant="bodyStrong" style={styles.fill}>
          Goal: {goal}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  claim: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  fill: {flex: 1},
  figure: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6},
  clips: {
    width: scaleSize(100),
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentDeep,
    overflow: 'hidden',
  },
  thumbnail: {aspectRatio: 1.45, borderRadius: 0},
  clipCount: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', padding: 5},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  drill: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSelected,
  },
  goal: {marginTop: 6},
});
