import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {colors, sizes, spacing} from '../../constants/theme';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {PlayButton} from './PlayButton';
import {SeekBar} from './SeekBar';

const RATES = [1, 0.5, 0.25, 2, 1.5];

/** The controls over the picture. VideoPlayer documents `moment`. */
export function VideoControls({playback, durationSec, moment, isFullscreen, onToggleFullscreen}) {
  const rate = useStore(playback.store, state => state.rate);
  const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];
  return (
    <View style={styles.overlay}>
      {isFullscreen && moment && (
        <LinearGradient colors={[colors.scrim, 'transparent']} style={styles.titles}>
          <Text variant="heading">{moment.title}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {moment.subtitle}
          </Text>
        </LinearGradient>
      )}
      {moment && <StepButton icon="skip-previous" label="Previous" onPress={moment.onPrevious} />}
      <PlayButton playback={playback} variant="overlay" size={34} />
      {moment && <StepButton icon="skip-next" label="Next" onPress={moment.onNext} />}
      <LinearGradient
        colors={['transparent', colors.scrim]}
        locations={[0, 0.6]}
        style={styles.bar}>
        <SeekBar playback={playback} durationSec={durationSec} />
        <Touchable
          aria-label={`Speed ${rate}×`}
          onPress={() => playback.setRate(nextRate)}
          style={styles.rate}>
          <Text variant="number">{rate}×</Text>
        </Touchable>
        <IconButton
          icon={isFullscreen ? 'fullscreen-exit' : 'fullscreen'}
          label={isFullscreen ? 'Exit fullscreen' : 'Fullscreen'}
          onPress={onToggleFullscreen}
        />
      </LinearGradient>
    </View>
  );
}

function StepButton({onPress, ...buttonProps}) {
  return <IconButton variant="overlay" disabled={!onPress} onPress={onPress} {...buttonProps} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    pointerEvents: 'box-none',
  },
  titles: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: spacing.gutter,
    paddingBottom: spacing.xxl,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  rate: {
    width: sizes.control,
    height: sizes.target,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
