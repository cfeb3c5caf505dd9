import {useReprocessingRefresh, useReview} from '../../services/api/review';
import {useCanReview} from './useCanReview';

/** Follows the review of `match` for a user who may review it. `openCount` is 0 for anyone else. */
export function useReviewStatus(match) {
  const canReview = useCanReview(match);
  const {data} = useReview(match.id, {enabled: canReview});
  const {questionCount = 0, players = [], isReprocessing = false} = (canReview && data) || {};
  useReprocessingRefresh(match.id, isReprocessing);
  const openCount = questionCount + players.filter(player => player.needsName).length;
  return {canReview, openCount, isReprocessing};
}
