import {DateTile} from '../../Common/DateTile';
import {formatTime} from '../../Common/formatting';
import {ListRow} from '../../Common/ListRow';
import {useOpenMatch} from '../../Library/useOpenMatch';

export function UpcomingGameRow({match}) {
  const openMatch = useOpenMatch(match);
  return (
    <ListRow
      leading={<DateTile date={match.date} />}
      title={`vs ${match.opponent}`}
      subtitle={[formatTime(match.date), match.location].filter(Boolean).join(' · ')}
      onPress={openMatch}
    />
  );
}
