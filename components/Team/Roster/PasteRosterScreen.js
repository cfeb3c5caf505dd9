import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {colors, spacing, typography} from '../../../constants/theme';
import {useCreatePlayers, usePlayers} from '../../../services/api/players';
import {useServices} from '../../../services/ServicesContext';
import {Button} from '../../Common/Button';
import {formatCount} from '../../Common/formatting';
import {FormScreen} from '../../Common/FormScreen';
import {FormTextField} from '../../Common/FormTextField';
import {Icon} from '../../Common/Icon';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {Section} from '../../Common/Section';
import {showToast} from '../../Common/Toast';
import {parseRoster} from './parseRoster';
import {PlayerRow} from './PlayerRow';

const MAX_TEXT_LENGTH = 20000;

/** Adds the readable lines of a pasted roster. Rejected lines stay in the field, to be corrected. */
export function PasteRosterScreen({navigation, route}) {
  const {teamId} = route.params;
  const {clipboard} = useServices();
  const {data: existingPlayers} = usePlayers(teamId);
  const creation = useCreatePlayers(teamId);
  const form = useForm({defaultValues: {text: ''}});
  const text = useWatch({control: form.control, name: 'text'});
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const {players, rejectedLines, headingLine} = parseRoster(isTooLong ? '' : text, existingPlayers);

  const setText = nextText => form.setValue('text', nextText, {shouldDirty: true});

  async function addPlayers() {
    if (players.length === 0) {
      form.setError('root.server', {
        message: 'Add at least one line with a jersey number and a name',
      });
      return;
    }
    await creation.mutateAsync(players);
    showToast(`${formatCount(players.length, 'player')} added`);
    if (rejectedLines.length === 0) {
      setText('');
      navigation.goBack();
    } else {
      setText([headingLine, ...rejectedLines.map(({line}) => line)].filter(Boolean).join('\n'));
    }
  }

  return (
    <FormScreen
      title="Paste a roster"
      form={form}
      submitLabel={
        players.length > 0 ? `Add ${formatCount(players.length, 'player')}` : 'Add players'
      }
      onSubmit={addPlayers}>
      <FormTextField
        control={form.control}
        name="text"
        label="One player a line"
        placeholder={'7 Riley Okafor OH\nNoa Haddad, 2, setter\n#12 Jordan Reyes'}
        hint="Copy the rows from a spreadsheet or a message. Each needs a jersey number and a name."
        error={isTooLong && 'That is too much text for a roster. Copy only the players’ rows.'}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        inputStyle={styles.input}
      />
      {text === '' && (
        <Button
          label="Paste from clipboard"
          icon="clipboard-outline"
          variant="neutral"
          isCompact
          onPress={async () => setText(await clipboard.getText())}
        />
      )}
      {rejectedLines.length > 0 && (
        <Section title={`${formatCount(rejectedLines.length, 'line')} to check`}>
          <ListCard>
            {rejectedLines.map(({line, problem}, index) => (
              <ListRow
                key={index}
                leading={<Icon name="alert-outline" color={colors.warning} />}
                title={line.replace(/\s+/g, ' ').trim()}
                subtitle={problem}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {players.length > 0 && (
        <Section title="Ready to add">
          <ListCard>
            {players.map(player => (
              <PlayerRow key={player.jersey} player={player} />
            ))}
          </ListCard>
        </Section>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 140,
    paddingVertical: spacing.md,
    ...typography.body,
    textAlignVertical: 'top',
  },
});
