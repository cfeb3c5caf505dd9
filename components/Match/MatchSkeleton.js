import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {ListSkeleton} from '../Common/ListSkeleton';
import {Skeleton} from '../Common/Skeleton';

export function MatchSkeleton() {
  const {width} = useWindowDimensions();
  return (
    <>
      <Skeleton height={(width * 9) / 16} radius={0} />
      <RalliesSkeleton />
    </>
  );
}

export function RalliesSkeleton() {
  return (
    <>
      <View style={styles.timeline}>
        <Skeleton width="45%" height={24} />
        <Skeleton height={40} />
      </View>
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  timeline: {gap: spacing.md, padding: spacing.gutter, paddingBottom: 0},
});
