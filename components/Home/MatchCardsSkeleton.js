import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {Skeleton} from '../Common/Skeleton';
import {CARD_FOOTER_HEIGHT, CARD_WIDTH} from './MatchCard';

const CARD_HEIGHT = (CARD_WIDTH * 9) / 16 + CARD_FOOTER_HEIGHT;

export function MatchCardsSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={CARD_WIDTH} height={CARD_HEIGHT} radius={radii.card} />
      <Skeleton width={CARD_WIDTH} height={CARD_HEIGHT} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, marginRight: -spacing.gutter, overflow: 'hidden'},
});
