import {BottomSheet} from './BottomSheet';
import {Confirmation} from './Confirmation';

/** Asks before an action. The remaining props are those of `Confirmation`. */
export function ConfirmSheet({isVisible, title, onClose, onHidden, ...confirmationProps}) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} onHidden={onHidden}>
      <Confirmation onCancel={onClose} {...confirmationProps} />
    </BottomSheet>
  );
}
