import {addDays, addMinutes, differenceInCalendarDays, format, isSameDay} from 'date-fns';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {DateTimeField} from '../Common/DateTimeField';
import {formatDay} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {SectionHeader} from '../Common/SectionHeader';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const DAYS_PER_WEEK = 7;
const STEP_MINUTES = 15;

/** Edits the Date `value` with a strip of seven days, counted from today, and a time stepper. */
export function StartTimePicker({value, onChange}) {
  const daysFromToday = Math.max(0, differenceInCalendarDays(value, new Date()));
  const firstDay = addDays(value, -(daysFromToday % DAYS_PER_WEEK));
  const days = Array.from({length: DAYS_PER_WEEK}, (_, index) => addDays(firstDay, index));
  return (
    <View style={styles.picker}>
      <SectionHeader title="Start time">
        <View style={styles.weekControls}>
          <IconButton
            icon="chevron-left"
            label="Previous week"
            color={colors.accentText}
            disabled={daysFromToday < DAYS_PER_WEEK}
            onPress={() => onChange(addDays(value, -DAYS_PER_WEEK))}
          />
          <Text variant="bodyStrong" color={colors.accentText}>
            {format(value, 'MMMM')}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next week"
            color={colors.accentText}
            onPress={() => onChange(addDays(value, DAYS_PER_WEEK))}
          />
        </View>
      </SectionHeader>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {days.map((day, index) => (
          <DayTile
            key={index}
            day={day}
            isSelected={isSameDay(day, value)}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
      <Card style={styles.stepper}>
        <IconButton
          icon="minus"
          label={`${STEP_MINUTES} minutes earlier`}
          variant="filled"
          onPress={() => onChange(addMinutes(value, -STEP_MINUTES))}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={value}
          onChange={onChange}
          Trigger={TimeButton}
        />
        <IconButton
          icon="plus"
          label={`${STEP_MINUTES} minutes later`}
          variant="filled"
          onPress={() => onChange(addMinutes(value, STEP_MINUTES))}
        />
      </Card>
    </View>
  );
}

function TimeButton({label, text, onPress}) {
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.time}>
      <Text variant="stat">{text}</Text>
    </Touchable>
  );
}

function DayTile({day, isSelected, onPress}) {
  return (
    <Touchable
      role="radio"
      aria-label={formatDay(day)}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}>
      <Text variant="label" color={isSelected ? colors.textPrimary : colors.textMuted}>
        {format(day, 'EEE')}
      </Text>
      <Text variant="stat">{format(day, 'd')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  weekControls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -9,
    marginRight: -spacing.md,
  },
  days: {flexDirection: 'row', gap: spacing.xs},
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceElevated,
  },
  selectedDay: {backgroundColor: colors.accentFill},
  stepper: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm},
  time: {flex: 1, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center'},
});
