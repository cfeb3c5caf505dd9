import {useNavigation} from '@react-navigation/native';

import {DateTile} from '../../Common/DateTile';
import {formatTime} from '../../Common/formatting';
import {ListRow} from '../../Common/ListRow';

export function UpcomingGameRow({match}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<DateTile date={match.date} />}
      title={`vs ${match.opponent}`}
      subtitle={[formatTime(match.date), match.location].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Match', {matchId: match.id})}
    />
  );
}
