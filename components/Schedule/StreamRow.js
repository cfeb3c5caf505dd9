import {useNavigation} from '@react-navigation/native';

import {colors} from '../../constants/theme';
import {DateTile} from '../Common/DateTile';
import {formatTime} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {useReminder} from './useReminder';

export function StreamRow({stream}) {
  const navigation = useNavigation();
  const {matchId, opponent, teamName, scheduledAt} = stream;
  const reminder = useReminder(matchId);
  return (
    <ListRow
      leading={<DateTile date={scheduledAt} />}
      title={`vs ${opponent}`}
      subtitle={`${formatTime(scheduledAt)} · ${teamName}`}
      onPress={() => navigation.navigate('LiveViewer', {matchId})}
      trailing={
        <IconButton
          role="switch"
          aria-checked={reminder.isOn}
          label={`Reminder for ${opponent}`}
          icon={reminder.isOn ? 'bell-ring' : 'bell-off-outline'}
          color={reminder.isOn ? colors.accentText : colors.textMuted}
          onPress={reminder.toggle}
        />
      }
    />
  );
}
