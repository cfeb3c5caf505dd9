import {StyleSheet, View} from 'react-native';

import {colors, spacing, typography} from '../../constants/theme';
import {Card} from '../Common/Card';
import {Notice} from '../Common/Notice';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';

/** Strengths on the left and weaknesses on the right, each with its sample size. */
export function Findings({strengths, weaknesses, onPlay}) {
  if (strengths.length + weaknesses.length === 0) {
    return (
      <Notice
        icon="scale-balance"
        color={colors.accentText}
        title="No clear strengths or weaknesses yet"
        message="They appear once a difference is too large to be luck."
      />
    );
  }
  return (
    <Card edgeColors={[colors.success, colors.danger]} style={styles.card}>
      <FindingColumn
        title="Strengths"
        color={colors.success}
        align="left"
        findings={strengths}
        onPlay={onPlay}
      />
      <View style={styles.divider} />
      <FindingColumn
        title="Needs work"
        color={colors.danger}
        align="right"
        findings={weaknesses}
        onPlay={onPlay}
      />
    </Card>
  );
}

function FindingColumn({title, color, align, findings, onPlay}) {
  return (
    <View style={styles.column}>
      <Text role="heading" variant="label" color={color} align={align}>
        {title}
      </Text>
      <View style={styles.findings}>
        {findings.map(finding => (
          <Finding
            key={finding.title + finding.measure}
            finding={finding}
            align={align}
            onPlay={onPlay}
          />
        ))}
        {findings.length === 0 && (
          <Text variant="caption" color={colors.textMuted} align={align}>
            Nothing stands out yet.
          </Text>
        )}
      </View>
    </View>
  );
}

function Finding({finding, align, onPlay}) {
  const {title, figure, measure, baseline, sampleSize, sampleUnit, filter} = finding;
  const sample = `${sampleSize} ${sampleUnit}`;
  return (
    <Figure
      label={`${title}: ${figure} ${measure} in ${sample}. ${baseline}`}
      onPress={() => onPlay(title, filter)}>
      <Text variant="heading" align={align}>
        {title}
      </Text>
      <Text variant="stat" align={align}>
        {figure}
        <Text
          variant="caption"
          color={colors.textSecondary}
          style={styles.measure}>{` ${measure}`}</Text>
      </Text>
      <Text variant="caption" color={colors.textMuted} align={align}>
        {`${sample}\n${baseline}`}
      </Text>
    </Figure>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md},
  divider: {width: 1, backgroundColor: colors.border},
  column: {flex: 1, gap: spacing.xs},
  findings: {gap: spacing.lg},
  measure: {lineHeight: typography.stat.lineHeight},
});
