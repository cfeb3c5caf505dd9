import {StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {BottomSheet} from '../Common/BottomSheet';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';
import {useSheet} from '../Common/useSheet';
import {SCORE_COLUMNS} from './scoreColumns';

const TITLE = 'What the columns mean';

export function ColumnKey() {
  const sheet = useSheet();
  return (
    <>
      <TextLink label={TITLE} icon="help-circle-outline" onPress={sheet.open} style={styles.link} />
      <BottomSheet {...sheet.props} title={TITLE}>
        {SCORE_COLUMNS.map(({abbreviation, name, definition}) => (
          <View key={abbreviation} accessible style={styles.entry}>
            <Text variant="tab" color={colors.accentText} style={styles.abbreviation}>
              {abbreviation}
            </Text>
            <View style={styles.description}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="caption" color={colors.textMuted}>
                {definition}
              </Text>
            </View>
          </View>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start'},
  entry: {flexDirection: 'row'},
  abbreviation: {width: 56},
  description: {flex: 1},
});
