import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import {colors, gradients, radii, spacing, withOpacity} from '../../constants/theme';
import {Touchable} from './Touchable';

const LEFT = {x: 0, y: 0};
const RIGHT = {x: 1, y: 0};
const BOTTOM_RIGHT = {x: 0.8, y: 1};

/** A bordered surface. `edgeColors` is `[left, right]` and makes those edges glow. */
export function Card({variant = 'plain', edgeColors, style, children, ...containerProps}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, styles[variant], style]} {...containerProps}>
      {variant === 'feature' && (
        <LinearGradient
          colors={gradients.feature}
          start={LEFT}
          end={BOTTOM_RIGHT}
          style={StyleSheet.absoluteFill}
        />
      )}
      {edgeColors && (
        <>
          <EdgeGlow color={edgeColors[0]} start={LEFT} end={RIGHT} style={styles.leftEdge} />
          <EdgeGlow color={edgeColors[1]} start={RIGHT} end={LEFT} style={styles.rightEdge} />
        </>
      )}
      {children}
    </Container>
  );
}

function EdgeGlow({color, style, ...direction}) {
  return (
    <LinearGradient
      colors={[color, color, withOpacity(color, 0.3), withOpacity(color, 0)]}
      locations={[0, 0.07, 0.08, 1]}
      style={[styles.edge, style]}
      {...direction}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  elevated: {backgroundColor: colors.surfaceElevated},
  edge: {position: 'absolute', top: 0, bottom: 0, width: 28},
  leftEdge: {left: 0},
  rightEdge: {right: 0},
});
