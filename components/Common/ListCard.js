import {StyleSheet} from 'react-native';

import {Card} from './Card';
import {DividedRows} from './DividedRows';

/** A card of rows with a divider between each pair. */
export function ListCard({style, children, ...cardProps}) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
});
