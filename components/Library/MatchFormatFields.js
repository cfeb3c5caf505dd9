import {useState} from 'react';
import {useController, useFormState, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Field} from '../Common/Field';
import {FormTextField} from '../Common/FormTextField';
import {SegmentedControl} from '../Common/SegmentedControl';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';

const BEST_OF_OPTIONS = [3, 5].map(value => ({value, label: `Best of ${value}`}));
const POINT_FIELDS = [
  {name: 'setTarget', label: 'Sets to'},
  {name: 'decidingSetTarget', label: 'Last set to'},
  {name: 'pointCap', label: 'Point cap', placeholder: 'None'},
];

function describeFormat({bestOf, setTarget, decidingSetTarget, pointCap}) {
  const decidingSetName = bestOf === 3 ? 'third' : 'fifth';
  const ending = pointCap ? `cap at ${pointCap}` : 'win by 2';
  return `Sets to ${setTarget}, ${decidingSetName} set to ${decidingSetTarget}, ${ending}.`;
}

/** The match format as one sentence that expands into its inputs. */
export function MatchFormatFields({control}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const format = useWatch({control, name: 'format'});
  const bestOf = useController({control, name: 'format.bestOf'});
  const {errors} = useFormState({control});
  const error = [errors.format, ...POINT_FIELDS.map(({name}) => errors.format?.[name])].find(
    candidate => candidate?.message,
  );

  if (!isExpanded && !error) {
    return (
      <View style={styles.summary}>
        <Text variant="caption" color={colors.textMuted} style={styles.fill}>
          {describeFormat(format)}
        </Text>
        <TextLink label="Change" aria-label="Change format" onPress={() => setIsExpanded(true)} />
      </View>
    );
  }
  return (
    <Field
      label="Format"
      error={error?.message}
      hint="A set is won by 2 points, or by reaching the cap."
      style={styles.editor}>
      <SegmentedControl
        label="Number of sets"
        options={BEST_OF_OPTIONS}
        value={bestOf.field.value}
        onChange={bestOf.field.onChange}
      />
      <View style={styles.pointFields}>
        {POINT_FIELDS.map(({name, ...fieldProps}) => (
          <FormTextField
            key={name}
            control={control}
            name={`format.${name}`}
            error={null}
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={2}
            selectTextOnFocus
            style={styles.fill}
            {...fieldProps}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -6,
    marginBottom: -spacing.md,
  },
  editor: {marginTop: 6},
  pointFields: {flexDirection: 'row', gap: spacing.md, marginTop: 6},
  fill: {flex: 1},
});
