import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import {fetchMatchClips} from '../../services/api/stats';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast} from '../Common/Toast';

/** Returns `playClips(title, filter)`, which hands the clips behind a figure to `onPlayClips`. */
export function usePlayMatchClips(matchId, onPlayClips) {
  const {haptics} = useServices();
  const {mutate} = useMutation({mutationFn: filter => fetchMatchClips(matchId, filter)});
  return (title, filter) => {
    haptics.playSelection();
    // These callbacks run only for the latest call, so a slow response cannot replace a newer one.
    mutate(filter, {
      onSuccess: clips =>
        clips.length > 0
          ? onPlayClips({title, clips})
          : showErrorToast('These stats have changed. Pull down to refresh.'),
      onError: error => showErrorToast(error.message),
    });
  };
}

/** Returns `playClips(title, filter)`, which opens the clips behind a figure of the season. */
export function usePlaySeasonClips(teamId) {
  const navigation = useNavigation();
  return (title, filter) => navigation.navigate('Clips', {title, teamId, filter});
}
