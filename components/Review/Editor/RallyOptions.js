import {useNavigation} from '@react-navigation/native';

import {corrections} from '../../../services/api/review';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {Switch} from '../../Common/Switch';
import {getPauseRange} from './rallyRanges';

const MIN_PAUSE_MS = 1000;

/** The corrections that concern `rally` and its neighbors. `onRequest` sends one. */
export function RallyOptions({match, rallies, rally, onRequest}) {
  const navigation = useNavigation();
  const previousRally = rallies[rally.index - 1];
  const nextRally = rallies[rally.index + 1];

  function renderAddRow(title, followingIndex) {
    const range = getPauseRange(rallies, followingIndex, match);
    const addRally = () => navigation.replace('NewRally', {matchId: match.id, ...range});
    return (
      range.endMs - range.startMs >= MIN_PAUSE_MS && (
        <ListRow icon="playlist-plus" title={title} onPress={addRally} />
      )
    );
  }

  return (
    <ListCard>
      {previousRally && (
        <ListRow
          icon="flag-checkered"
          title="First rally of a set"
          trailing={
            <Switch
              label="First rally of a set"
              value={rally.setNo !== previousRally.setNo}
              onChange={isSetStart => onRequest(corrections.updateRally(rally.id, {isSetStart}))}
            />
          }
        />
      )}
      {nextRally && (
        <ListRow
          icon="call-merge"
          title="Merge with the next rally"
          hasChevron={false}
          onPress={() => onRequest(corrections.mergeRallies(rally.id, nextRally.id))}
        />
      )}
      {renderAddRow('Add a rally before this one', rally.index)}
      {renderAddRow('Add a rally after this one', rally.index + 1)}
      <ListRow
        icon="trash-can-outline"
        title="Delete rally"
        isDestructive
        onPress={() => onRequest(corrections.deleteRally(rally.id))}
      />
    </ListCard>
  );
}
