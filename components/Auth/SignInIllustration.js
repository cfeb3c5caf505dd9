import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {CourtIllustration} from '../Common/CourtIllustration';

const MIN_HEIGHT = 90;

/** Fills the height that the form leaves free, and disappears when the keyboard leaves too little. */
export function SignInIllustration({style}) {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[styles.container, style]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_HEIGHT && (
        <CourtIllustration variant="rally" height={height} style={styles.court} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  court: {position: 'absolute'},
});
