import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {radii} from '../../constants/theme';
import {useMatchHighlights} from '../../services/api/highlights';
import {Skeleton} from '../Common/Skeleton';
import {HighlightsCard} from './HighlightsCard';

/** The match's automatic highlights. The tab around it reports a failure to load. */
export function MatchHighlightsCard({match}) {
  const navigation = useNavigation();
  const {data: highlights, isLoading} = useMatchHighlights(match.id);
  if (isLoading) {
    return <Skeleton radius={radii.card} style={styles.skeleton} />;
  }
  if (!highlights?.clips.length) {
    return null;
  }
  return (
    <HighlightsCard
      highlights={highlights}
      title="Match highlights"
      note="Made for you"
      onPress={() => navigation.navigate('Highlights', {teamId: match.teamId, matchId: match.id})}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {aspectRatio: 16 / 9},
});
