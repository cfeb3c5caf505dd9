import {zodResolver} from '@hookform/resolvers/zod';
import {Fragment} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {colors, fonts, spacing, typography} from '../../../constants/theme';
import {corrections, useCorrectionMutation} from '../../../services/api/review';
import {FieldError} from '../../Common/FieldError';
import {FormSheet} from '../../Common/FormSheet';
import {FormTextField} from '../../Common/FormTextField';
import {Text} from '../../Common/Text';
import {getSetScoreValues, listClearedSetNos, setScoresSchema} from './setScoresForm';

export function SetScoresSheet({match, ...sheetProps}) {
  const mutation = useCorrectionMutation(match.id);
  const values = getSetScoreValues(match);
  const form = useForm({resolver: zodResolver(setScoresSchema), values});
  const {errors} = form.formState;
  const teamNamesByField = {pointsHome: match.teamName, pointsAway: match.opponent};

  async function saveScores({sets}) {
    const clearedSetNos = listClearedSetNos(values, sets);
    if (sets.length + clearedSetNos.length > 0) {
      await mutation.mutateAsync(corrections.setFinalScores(match.id, sets, clearedSetNos));
    }
  }

  function renderSet({setNo}, index) {
    const {pointsHome, pointsAway} = errors.sets?.[index] ?? {};
    return (
      <Fragment key={setNo}>
        <View style={styles.row}>
          {Object.entries(teamNamesByField).map(([field, teamName]) => (
            <FormTextField
              key={field}
              control={form.control}
              name={`sets.${index}.${field}`}
              label={`Set ${setNo} · ${teamName}`}
              error={null}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              style={styles.field}
              inputStyle={styles.input}
            />
          ))}
        </View>
        <FieldError message={(pointsHome ?? pointsAway)?.message} />
      </Fragment>
    );
  }

  return (
    <FormSheet
      {...sheetProps}
      title="Final set scores"
      form={form}
      submitLabel="Save scores"
      onSubmit={saveScores}>
      {() => (
        <>
          <Text color={colors.textSecondary}>
            Unclear rallies are settled to fit these. Leave out any set you don’t know.
          </Text>
          {values.sets.map(renderSet)}
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  field: {flex: 1},
  input: {fontFamily: fonts.condensedBold, fontSize: typography.stat.fontSize, paddingVertical: 0},
});
