import {useMutation} from '@tanstack/react-query';

import {ConfirmSheet} from './ConfirmSheet';

/**
 * A `ConfirmSheet` whose `onConfirm` returns a promise. It shows progress and failure, closes on
 * success, and calls `onDone` once it has left the screen.
 */
export function ConfirmRequestSheet({onConfirm, onDone, onClose, ...sheetProps}) {
  const request = useMutation({mutationFn: () => onConfirm(), onSuccess: onClose});

  function handleHidden() {
    if (request.isSuccess) {
      onDone?.();
    }
    request.reset();
  }

  return (
    <ConfirmSheet
      isLoading={request.isPending || request.isSuccess}
      error={request.error}
      onConfirm={request.mutate}
      onClose={() => !request.isPending && onClose()}
      onHidden={handleHidden}
      {...sheetProps}
    />
  );
}
