import {useRenderReel} from '../../services/api/reels';
import {useIsOnline} from '../../services/api/useIsOnline';
import {showErrorToast} from '../Common/Toast';

/** Returns the props of a Button that renders a draft or retries a failed `reel`. */
export function useRenderAction(reel) {
  const request = useRenderReel(reel.id);
  const isOnline = useIsOnline();
  return {
    isLoading: request.isPending,
    disabled: !isOnline,
    onPress: () => request.mutate(undefined, {onError: error => showErrorToast(error.message)}),
  };
}
