import {differenceInCalendarDays, format} from 'date-fns';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {formatDay} from './formatting';
import {Text} from './Text';

function formatCaption(date) {
  const dayCount = differenceInCalendarDays(date, new Date());
  return format(date, dayCount >= 0 && dayCount < 7 ? 'EEE' : 'MMM');
}

/** The day of the month under its weekday, or under its month when more than a week away. */
export function DateTile({date}) {
  return (
    <View accessible aria-label={formatDay(date)} style={styles.tile}>
      <Text variant="label" color={colors.accentText}>
        {formatCaption(date)}
      </Text>
      <Text variant="stat">{format(date, 'd')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {minWidth: 36, alignItems: 'center', marginVertical: -2},
});
