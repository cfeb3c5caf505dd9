import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing, typography} from '../../../constants/theme';
import {FormTextField} from '../../Common/FormTextField';
import {TeamCrest} from '../../Common/TeamCrest';
import {DisciplinePicker} from './DisciplinePicker';

export function TeamFields({control}) {
  const name = useWatch({control, name: 'name'});
  const discipline = useController({control, name: 'discipline'});
  return (
    <>
      <View style={styles.nameRow}>
        <FormTextField
          control={control}
          name="name"
          label="Team name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          style={styles.name}
        />
        <View style={styles.crest}>
          <TeamCrest name={name} size={sizes.control} />
        </View>
      </View>
      <DisciplinePicker value={discipline.field.value} onChange={discipline.field.onChange} />
      <FormTextField control={control} name="season" label="Season" autoComplete="off" />
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: {flexDirection: 'row', gap: spacing.md},
  name: {flex: 1},
  crest: {marginTop: typography.caption.lineHeight + 6},
});
