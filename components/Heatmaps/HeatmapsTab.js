import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {FilterChip} from '../Common/FilterChip';
import {ScrollContent} from '../Common/ScrollContent';
import {HEATMAP_KINDS} from './heatmapKinds';
import {HeatmapPanel} from './HeatmapPanel';

const INITIAL_FILTERS = {
  teamSide: 'home',
  player: null,
  setNo: null,
  passQuality: null,
  includeSeason: false,
};

export function HeatmapsTab({match, onPlayClips}) {
  const queryClient = useQueryClient();
  const kinds = HEATMAP_KINDS[match.discipline];
  const [chosenKind, setChosenKind] = useState(null);
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const activeKind = kinds.includes(chosenKind) ? chosenKind : kinds[0];

  function selectKind(kind) {
    setChosenKind(kind);
    setFilters({...filters, passQuality: null});
  }

  return (
    <>
      <View style={styles.chips}>
        {kinds.map(kind => (
          <FilterChip
            key={kind.kind}
            isFlexible
            label={kind.label}
            isSelected={kind === activeKind}
            onPress={() => selectKind(kind)}
          />
        ))}
      </View>
      <ScrollContent
        key={activeKind.kind}
        onRefresh={() => queryClient.invalidateQueries({queryKey: ['stats']})}
        contentStyle={styles.content}>
        <HeatmapPanel
          match={match}
          definition={activeKind}
          filters={filters}
          onChangeFilters={changes => setFilters({...filters, ...changes})}
          onPlayClips={onPlayClips}
        />
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  content: {gap: spacing.md, paddingTop: spacing.xs},
});
