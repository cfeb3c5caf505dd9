import {Button} from '../Common/Button';

/** A button that sends `request` through `correction`, the result of useCorrection. */
export function CorrectionButton({correction, request, disabled, onSuccess, ...buttonProps}) {
  return (
    <Button
      isLoading={correction.isSending(request)}
      disabled={disabled || correction.isDisabled}
      onPress={() => correction.sendRequest(request, {onSuccess})}
      {...buttonProps}
    />
  );
}
