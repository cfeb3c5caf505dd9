import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {DEFAULT_FORMATS, DISCIPLINE_LABELS} from '../../constants/volleyball';
import {DateTimeField} from '../Common/DateTimeField';
import {Field} from '../Common/Field';
import {FormTextField} from '../Common/FormTextField';
import {SegmentedControl} from '../Common/SegmentedControl';
import {toFormatValues} from './matchForm';
import {MatchFormatFields} from './MatchFormatFields';

const DISCIPLINE_OPTIONS = Object.entries(DISCIPLINE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** The fields of New match and Edit match. `form` comes from `useMatchForm`. */
export function MatchFields({form}) {
  const {control} = form;
  const date = useController({control, name: 'date'});
  const discipline = useController({control, name: 'discipline'});

  function changeDiscipline(value) {
    if (value !== discipline.field.value) {
      discipline.field.onChange(value);
      form.setValue('format', toFormatValues(DEFAULT_FORMATS[value]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="opponent"
        label="Opponent"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <View style={styles.row}>
        <DateTimeField
          label="Date"
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
          style={styles.date}
        />
        <FormTextField
          control={control}
          name="location"
          label="Location"
          placeholder="Optional"
          autoCapitalize="words"
          style={styles.location}
        />
      </View>
      <Field label="Discipline">
        <SegmentedControl
          label="Discipline"
          options={DISCIPLINE_OPTIONS}
          value={discipline.field.value}
          onChange={changeDiscipline}
        />
        <MatchFormatFields control={control} />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  date: {flexGrow: 1, maxWidth: '100%'},
  location: {flexGrow: 100, flexBasis: 140},
});
