import {MatchThumbnail} from '../Library/MatchThumbnail';

const MATCH_STATUSES = {
  draft: 'scheduled',
  rendering: 'processing',
  ready: 'ready',
  failed: 'failed',
};

/** A reel's picture under its duration, progress or failure, drawn like a match's. */
export function ReelThumbnail({reel, ...thumbnailProps}) {
  return (
    <MatchThumbnail
      match={reel}
      status={MATCH_STATUSES[reel.status]}
      progress={reel.status === 'rendering' ? reel.progress : undefined}
      {...thumbnailProps}
    />
  );
}
