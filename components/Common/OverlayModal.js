import {Modal} from 'react-native';

import {useModalQueue} from '../../stores/modals';

/** A transparent modal over the whole window. Android's back button calls `onClose`. */
export function OverlayModal({isVisible, label, onClose, children}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}>
      <ModalContent>{children}</ModalContent>
    </Modal>
  );
}

// Modal keeps its children mounted until its exit animation has ended.
function ModalContent({children}) {
  useModalQueue();
  return children;
}
