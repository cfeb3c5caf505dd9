import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens `match`: its stream while it is live, otherwise its page. */
export function useOpenMatch(match) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(match.status === 'live' ? 'LiveViewer' : 'Match', {matchId: match.id});
}
