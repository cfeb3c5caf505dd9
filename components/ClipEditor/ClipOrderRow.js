import {Pressable, StyleSheet, View} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';

import {colors, radii, scaleSize, sizes, spacing} from '../../constants/theme';
import {useServices} from '../../services/ServicesContext';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {Touchable} from '../Common/Touchable';
import {describeClip} from './clipFormats';

const MOVE_ACTIONS = [
  {name: 'moveUp', label: 'Move up'},
  {name: 'moveDown', label: 'Move down'},
];

/** A row of a ReorderableList. A screen reader calls `onMove(-1)` or `onMove(1)` instead of dragging. */
export function ClipOrderRow({clip, position, onOpen, onMove, onRemove}) {
  const {haptics} = useServices();
  const drag = useReorderableDrag();
  const isDragged = useIsActive();

  function startDrag() {
    haptics.playSelection();
    drag();
  }

  return (
    <View style={[styles.row, isDragged && styles.draggedRow]}>
      <Touchable
        aria-label={`Clip ${position}: ${clip.title}, ${describeClip(clip)}`}
        onPress={onOpen}
        onLongPress={startDrag}
        style={styles.content}>
        <Text variant="number" color={colors.textMuted} align="center" style={styles.position}>
          {position}
        </Text>
        <Thumbnail url={clip.thumbnailUrl} width={scaleSize(76)} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {clip.title}
          </Text>
          <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
            {describeClip(clip)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={`Remove clip ${position}`}
        size={20}
        color={colors.textMuted}
        onPress={onRemove}
      />
      <Pressable
        role="button"
        aria-label={`Move clip ${position}`}
        aria-selected={isDragged}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPressIn={startDrag}
        style={styles.handle}>
        <Icon name="drag-horizontal-variant" color={colors.textMuted} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  draggedRow: {borderColor: colors.accent, backgroundColor: colors.surfaceSelected},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
  },
  position: {minWidth: 18},
  titles: {flex: 1},
  handle: {
    width: sizes.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
