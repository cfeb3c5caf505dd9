import {useNavigation} from '@react-navigation/native';

import {useHighlightPages} from '../../services/api/highlights';
import {formatDay} from '../Common/formatting';
import {Section} from '../Common/Section';
import {formatHighlightsTitle} from '../Highlights/formatHighlightsTitle';
import {HighlightsCard} from '../Highlights/HighlightsCard';

/** A preview of the Highlights tab, which reports a failure to load. */
export function LatestHighlights({player, title = 'Latest highlights'}) {
  const navigation = useNavigation();
  const {id: playerId, teamId} = player;
  const latest = useHighlightPages(teamId, playerId).data?.[0];
  if (!latest) {
    return null;
  }
  return (
    <Section
      title={title}
      actionLabel="See all"
      onAction={() => navigation.setParams({tab: 'highlights'})}>
      <HighlightsCard
        highlights={latest}
        title={formatHighlightsTitle(latest)}
        note={formatDay(latest.date)}
        onPress={() =>
          navigation.navigate('Highlights', {teamId, playerId, matchId: latest.matchId})
        }
      />
    </Section>
  );
}
