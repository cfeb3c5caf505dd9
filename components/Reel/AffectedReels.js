/** @import {MatchReel} from '../../services/api/schema' */
import {ListCard} from '../Common/ListCard';
import {Thumbnail} from '../Common/Thumbnail';
import {VideoRow} from '../Video/VideoRow';

/** @param {MatchReel} matchReel */
function describeLoss({reel: {clipCount}, matchClipCount}) {
  if (matchClipCount < clipCount) {
    return `Loses ${matchClipCount} of ${clipCount} clips`;
  }
  return clipCount === 1 ? 'Loses its only clip' : `Loses all ${clipCount} clips`;
}

/** Names the reels that would lose clips with their match. */
export function AffectedReels({matchReels}) {
  return (
    <ListCard variant="elevated">
      {matchReels.map(matchReel => (
        <VideoRow
          key={matchReel.reel.id}
          picture={<Thumbnail url={matchReel.reel.thumbnailUrl} />}
          title={matchReel.reel.title}
          subtitle={describeLoss(matchReel)}
        />
      ))}
    </ListCard>
  );
}
