import {combineQueries} from '../../services/api/combineQueries';
import {useMatch} from '../../services/api/matches';
import {useRallies} from '../../services/api/rallies';
import {useReview} from '../../services/api/review';

/** One query of `{match, rallies, review}`. It fails with 403 for a user who may not review. */
export function useMatchWithReview(matchId) {
  return combineQueries({
    match: useMatch(matchId),
    rallies: useRallies(matchId),
    review: useReview(matchId),
  });
}
