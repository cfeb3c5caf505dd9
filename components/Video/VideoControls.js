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
      <LinearGradient colors={['transparent', colors.scrim]} locations={[0.2, 0.8]}>
        <SeekBar
          playback={playback}
          durationSec={durationSec}
          clip={moment?.clip}
          leading={
            <>
              {moment && (
                <StepButton icon="skip-previous" label="Previous" onPress={moment.onPrevious} />
              )}
              <PlayButton playback={playback} size={26} />
              {moment && <StepButton icon="skip-next" label="Next" onPress={moment.onNext} />}
            </>
          }>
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
        </SeekBar>
      </LinearGradient>
    </View>
  );
}

function StepButton({onPress, ...buttonProps}) {
  return <IconButton disabled={!onPress} onPress={onPress} {...buttonProps} />;
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  titles: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: spacing.gutter,
    paddingBottom: spacing.xxl,
    pointerEvents: 'none',
  },
  rate: {
    width: sizes.control,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
