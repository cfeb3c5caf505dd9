import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {ListSkeleton} from '../Common/ListSkeleton';
import {Skeleton} from '../Common/Skeleton';
import {MatchCardsSkeleton} from './MatchCardsSkeleton';

export function HomeSkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton width={140} height={20} />
      <MatchCardsSkeleton />
      <Skeleton width={110} height={20} style={styles.title} />
      <Card style={styles.card}>
        <ListSkeleton rowCount={3} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md},
  title: {marginTop: spacing.md},
  card: {padding: 0},
});
