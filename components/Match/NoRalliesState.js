import {ScrollContent} from '../Common/ScrollContent';
import {StateView} from '../Common/StateView';
import {MatchNotices} from './MatchNotices';

export function NoRalliesState({match}) {
  return (
    <ScrollContent>
      <StateView
        isCompact
        icon="volleyball"
        title="No rallies found"
        message="You can still watch the whole video. For rallies and stats, film a match from a fixed spot with the whole court in view."
      />
      <MatchNotices match={match} />
    </ScrollContent>
  );
}
