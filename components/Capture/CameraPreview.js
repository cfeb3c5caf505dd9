import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, withOpacity} from '../../constants/theme';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../Common/Button';
import {StateView} from '../Common/StateView';

/** The camera's picture under `children(hasPicture)`. `hasGuide` adds the framing grid. */
export function CameraPreview({isMuted, hasGuide, onReady, children}) {
  const {RecorderView} = useServices().camera;
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.preview}>
      {hasFailed ? (
        <StateView
          isCompact
          icon="video-off-outline"
          tone="danger"
          title="The camera didn’t open"
          message="End any call or other app that is using it.">
          <Button label="Retry" icon="refresh" onPress={() => setHasFailed(false)} />
        </StateView>
      ) : (
        <RecorderView
          isMuted={isMuted}
          onReady={onReady}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasGuide && !hasFailed && (
        <>
          <View style={[styles.guide, styles.middleColumn]} />
          <View style={[styles.guide, styles.middleRow]} />
        </>
      )}
      {children(!hasFailed)}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1, justifyContent: 'center', backgroundColor: colors.barBackground},
  guide: {position: 'absolute', borderColor: withOpacity(colors.textPrimary, 0.45)},
  middleColumn: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  middleRow: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
