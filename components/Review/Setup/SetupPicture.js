import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../../constants/theme';
import {Text} from '../../Common/Text';
import {SignedImage} from '../SignedImage';
import {END_LABELS, listEnds} from './courtEnds';

/** The set-up `frame` of a match, optionally with a label on each end of the court. */
export function SetupPicture({frame, hasEndLabels, style}) {
  return (
    <View accessible role="img" aria-label="The first serve" style={[styles.picture, style]}>
      <SignedImage url={frame.url} contentFit="contain" style={StyleSheet.absoluteFill} />
      {hasEndLabels &&
        listEnds(frame).map(end => (
          <View key={end} style={[styles.label, styles[end]]}>
            <Text variant="label">{END_LABELS[end]}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'black',
    overflow: 'hidden',
  },
  label: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  near: {bottom: spacing.sm},
  far: {top: spacing.sm},
  left: {left: spacing.sm, bottom: spacing.sm},
  right: {right: spacing.sm, bottom: spacing.sm},
});
