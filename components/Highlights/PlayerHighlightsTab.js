import {View} from 'react-native';

import {useReels} from '../../services/api/reels';
import {Button} from '../Common/Button';
import {DividedRows} from '../Common/DividedRows';
import {SectionHeader} from '../Common/SectionHeader';
import {ReelRow} from '../Reel/ReelRow';
import {HighlightsFeed} from './HighlightsFeed';

/** One player's automatic highlights, and those of their reels that the user may see. */
export function PlayerHighlightsTab({team, player}) {
  return (
    <HighlightsFeed
      team={team}
      playerId={player.id}
      emptyMessage={`The best plays of ${player.name} appear here after each filmed match.`}>
      <PlayerReels playerId={player.id} />
    </HighlightsFeed>
  );
}

function PlayerReels({playerId}) {
  const {data: reels = [], hasNextPage, isFetchingNextPage, fetchNextPage} = useReels({playerId});
  if (reels.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Reels" />
      <DividedRows>
        {reels.map(reel => (
          <ReelRow key={reel.id} reel={reel} />
        ))}
      </DividedRows>
      {hasNextPage && (
        <Button
          label="Show more reels"
          variant="text"
          isLoading={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </View>
  );
}
