import {useEffect, useEffectEvent, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {ClipPlayer} from './ClipPlayer';
import {ClipRow} from './ClipRow';
import {createClipMoment} from './moments';
import {useScrollToIndex} from './useScrollToIndex';

/** Plays `clips`, which may span matches, above their list. `onEndReached` asks for more. */
export function ClipList({clips, fullscreen, onEndReached}) {
  const [cue, setCue] = useState({index: 0, clip: clips[0]});
  const selectClip = index => setCue({index, clip: clips[index]});
  // A refetch may shorten the list.
  const selectedIndex = Math.min(cue.index, clips.length - 1);
  const scrollProps = useScrollToIndex(selectedIndex);

  const requestMoreClips = useEffectEvent(() => onEndReached?.());
  const isLastClip = selectedIndex === clips.length - 1;
  useEffect(() => {
    if (isLastClip) {
      requestMoreClips();
    }
  }, [isLastClip]);

  return (
    <>
      <ClipPlayer
        cue={cue}
        moment={createClipMoment({clips, index: selectedIndex}, selectClip)}
        fullscreen={fullscreen}
      />
      <FlatList
        {...scrollProps}
        data={clips}
        keyExtractor={clip => clip.id}
        extraData={selectedIndex}
        renderItem={({item, index}) => (
          <ClipRow
            clip={item}
            isSelected={index === selectedIndex}
            onPress={() => selectClip(index)}
          />
        )}
        onEndReached={onEndReached}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.sm},
});
