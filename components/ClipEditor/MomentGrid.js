import {SectionList, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useServices} from '../../services/ServicesContext';
import {SectionHeader} from '../Common/SectionHeader';
import {Text} from '../Common/Text';
import {MomentTile} from './MomentTile';

function groupInPairs(clips) {
  return Array.from({length: Math.ceil(clips.length / 2)}, (_, index) =>
    clips.slice(2 * index, 2 * index + 2),
  );
}

/** Two columns of selectable clips, under each of `groups` (`{key, title, subtitle, clips}`). */
export function MomentGrid({groups, selectedClips, onToggle, onPreview, ...listProps}) {
  const {haptics} = useServices();
  const positionsById = new Map(selectedClips.map((clip, index) => [clip.id, index + 1]));

  function toggleClips(clips) {
    haptics.playSelection();
    onToggle(clips);
  }

  return (
    <SectionList
      sections={groups.map(group => ({...group, data: groupInPairs(group.clips)}))}
      keyExtractor={pair => pair[0].id}
      renderSectionHeader={({section: {title, subtitle, clips}}) => (
        <View style={styles.header}>
          <SectionHeader
            title={title}
            actionLabel={clips.every(clip => positionsById.has(clip.id)) ? 'Clear' : 'Select all'}
            onAction={() => toggleClips(clips)}
          />
          <Text variant="caption" color={colors.textMuted}>
            {subtitle}
          </Text>
        </View>
      )}
      renderItem={({item: pair}) => (
        <View style={styles.row}>
          {pair.map(clip => (
            <MomentTile
              key={clip.id}
              clip={clip}
              position={positionsById.get(clip.id)}
              onToggle={() => toggleClips([clip])}
              onPreview={() => onPreview(clip)}
            />
          ))}
          {pair.length === 1 && <View style={styles.spacer} />}
        </View>
      )}
      stickySectionHeadersEnabled={false}
      // The server cuts each picture on request, so rows far off screen are not rendered.
      initialNumToRender={6}
      windowSize={3}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter},
  header: {paddingVertical: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md},
  spacer: {flex: 1},
});
