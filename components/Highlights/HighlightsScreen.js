import {useMatchHighlights} from '../../services/api/highlights';
import {formatHighlightsTitle} from './formatHighlightsTitle';
import {SequenceScreen} from './SequenceScreen';

/** The automatic highlights of `matchId`, or of `playerId` in it. */
export function HighlightsScreen({route}) {
  const {teamId, matchId, playerId} = route.params;
  const query = useMatchHighlights(matchId, playerId);
  return (
    <SequenceScreen
      query={query}
      teamId={teamId}
      playerId={playerId}
      title={query.data ? formatHighlightsTitle(query.data) : 'Highlights'}
      clips={query.data?.clips}
      emptyMessage="This match has no highlights."
    />
  );
}
