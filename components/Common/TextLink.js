import {StyleSheet} from 'react-native';

import {sizes} from '../../constants/theme';
import {Button} from './Button';

/** A text button without side padding, so that its label aligns with the gutter. */
export function TextLink({style, ...buttonProps}) {
  return <Button variant="text" isCompact style={[styles.link, style]} {...buttonProps} />;
}

const styles = StyleSheet.create({
  link: {minWidth: sizes.target, paddingHorizontal: 0},
});
