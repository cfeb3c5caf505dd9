import {Pressable, StyleSheet} from 'react-native';

/** A `Pressable` with the button role and the app's pressed and disabled states. */
export function Touchable({disabled, style, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
