import {StyleSheet, View} from 'react-native';

import {scaleSize, spacing} from '../../constants/theme';
import {ListRow} from '../Common/ListRow';

/** A `ListRow` that starts with `picture`, a Thumbnail with no width of its own. */
export function VideoRow({picture, ...rowProps}) {
  return <ListRow leading={<View style={styles.picture}>{picture}</View>} {...rowProps} />;
}

const styles = StyleSheet.create({
  picture: {width: scaleSize(96), marginVertical: -spacing.xs},
});
