import {useCorrectionMutation} from '../../services/api/review';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useServices} from '../../services/ServicesContext';

/** The state that the controls of one card, sheet or screen share while they correct a match. */
export function useCorrection(matchId, mutationOptions) {
  const mutation = useCorrectionMutation(matchId, mutationOptions);
  const isOnline = useIsOnline();
  const {haptics} = useServices();
  return {
    isOnline,
    isDisabled: !isOnline || mutation.isPending,
    error: mutation.error,
    isSending: request =>
      mutation.isPending && JSON.stringify(request) === JSON.stringify(mutation.variables),
    /** `callbacks` may have `onSuccess` and `onError`. */
    sendRequest(request, callbacks) {
      haptics.playSelection();
      mutation.mutate(request, callbacks);
    },
  };
}
