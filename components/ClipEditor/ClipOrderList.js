import {StyleSheet, View} from 'react-native';
import ReorderableList, {reorderItems} from 'react-native-reorderable-list';

import {colors, spacing} from '../../constants/theme';
import {Button} from '../Common/Button';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {toggleClips} from './clipEditing';
import {ClipOrderRow} from './ClipOrderRow';

const DRAGGED_CELL_STYLE = {opacity: 1};

/** The picked clips, to drag into order, open or remove. */
export function ClipOrderList({clips, canTrim, header, onChange, onOpen, onPickClips}) {
  if (clips.length === 0) {
    return (
      <StateView icon="filmstrip" title="No clips yet" message="Pick at least one to continue.">
        <Button label="Pick clips" onPress={onPickClips} />
      </StateView>
    );
  }

  function moveClip({from, to}) {
    if (to >= 0 && to < clips.length) {
      onChange(reorderItems(clips, from, to));
    }
  }

  return (
    <ReorderableList
      data={clips}
      keyExtractor={clip => clip.id}
      renderItem={({item, index}) => (
        <ClipOrderRow
          clip={item}
          position={index + 1}
          onOpen={() => onOpen(item)}
          onMove={step => moveClip({from: index, to: index + step})}
          onRemove={() => onChange(toggleClips(clips, [item]))}
        />
      )}
      onReorder={moveClip}
      shouldUpdateActiveItem
      cellAnimations={DRAGGED_CELL_STYLE}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Text variant="caption" color={colors.textSecondary}>
            Drag to reorder. Tap a clip to {canTrim ? 'trim' : 'watch'} it.
          </Text>
        </View>
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs},
});
