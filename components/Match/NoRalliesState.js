import {useNavigation} from '@react-navigation/native';

import {Button} from '../Common/Button';
import {ScrollContent} from '../Common/ScrollContent';
import {StateView} from '../Common/StateView';
import {getPauseRange} from '../Review/Editor/rallyRanges';
import {ReprocessingNotice} from '../Review/ReprocessingNotice';
import {MatchNotices} from './MatchNotices';

/** `reviewStatus` comes from useReviewStatus. */
export function NoRalliesState({match, reviewStatus}) {
  const navigation = useNavigation();
  const matchId = match.id;
  const addRally = () => navigation.navigate('NewRally', {matchId, ...getPauseRange([], 0, match)});
  const markCourt = () => navigation.navigate('CourtEditor', {matchId});
  return (
    <ScrollContent>
      {reviewStatus.isReprocessing && <ReprocessingNotice />}
      <StateView
        isCompact
        icon="volleyball"
        title="No rallies found"
        message="You can still watch the whole video. For rallies and stats, film a match from a fixed spot with the whole court in view.">
        {reviewStatus.canReview && (
          <>
            <Button label="Mark the court and look again" variant="neutral" onPress={markCourt} />
            <Button label="Add a rally yourself" variant="text" onPress={addRally} />
          </>
        )}
      </StateView>
      <MatchNotices match={match} />
    </ScrollContent>
  );
}
