import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {fonts, spacing, typography} from '../../../constants/theme';
import {MAX_JERSEY, POSITION_LABELS} from '../../../constants/volleyball';
import {useCreatePlayer, useUpdatePlayer} from '../../../services/api/players';
import {FieldError} from '../../Common/FieldError';
import {FormSheet} from '../../Common/FormSheet';
import {FormTextField} from '../../Common/FormTextField';
import {getNextFieldProps} from '../../Common/getNextFieldProps';
import {createIntegerSchema, createTextSchema} from '../../Common/schemas';
import {PositionPicker} from './PositionPicker';

const playerSchema = z.object({
  jersey: createIntegerSchema(0, MAX_JERSEY, `Enter a jersey number from 0 to ${MAX_JERSEY}`),
  name: createTextSchema('Enter the player’s name'),
  position: z.enum(Object.keys(POSITION_LABELS)),
});

/** Edits `player`, or adds one to `team` when `player` is undefined and passes it to `onAdded`. */
export function PlayerSheet({team, player, initialJersey, onAdded, ...sheetProps}) {
  const creation = useCreatePlayer(team.id);
  const update = useUpdatePlayer(player?.id);
  const form = useForm({
    resolver: zodResolver(playerSchema),
    values: {
      jersey: String(player?.jersey ?? initialJersey ?? ''),
      name: player?.name ?? '',
      position: player?.position ?? 'other',
    },
  });
  const position = useController({control: form.control, name: 'position'});
  const {errors} = form.formState;
  const addPlayer = values => creation.mutateAsync(values, {onSuccess: onAdded});

  return (
    <FormSheet
      {...sheetProps}
      title={player ? 'Edit player' : 'Add player'}
      form={form}
      submitLabel={player ? 'Save player' : 'Add player'}
      onSubmit={player ? update.mutateAsync : addPlayer}>
      {submitForm => (
        <>
          <View style={styles.row}>
            <FormTextField
              control={form.control}
              name="jersey"
              label="Jersey"
              error={null}
              autoFocus={!player}
              inputMode="numeric"
              style={styles.jersey}
              inputStyle={styles.jerseyInput}
              {...getNextFieldProps(form, 'name')}
            />
            <FormTextField
              control={form.control}
              name="name"
              label="Name"
              error={null}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
              onSubmitEditing={submitForm}
              style={styles.name}
            />
          </View>
          {/* The jersey field is too narrow for its message, so both errors span the row. */}
          <FieldError message={errors.jersey?.message} />
          <FieldError message={errors.name?.message} />
          {team.discipline === 'indoor' && (
            <PositionPicker value={position.field.value} onChange={position.field.onChange} />
          )}
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  jersey: {width: 92},
  jerseyInput: {
    fontFamily: fonts.condensedBold,
    fontSize: typography.stat.fontSize,
    paddingVertical: 0,
  },
  name: {flex: 1},
});
