import {useModalQueue} from '../../stores/modals';
import {BottomSheet} from './BottomSheet';

/**
 * A sheet that the app opens without a tap. It waits until earlier modals have closed, because iOS
 * never shows a modal that is presented beside another.
 */
export function QueuedSheet(sheetProps) {
  return <BottomSheet isVisible={useModalQueue()} {...sheetProps} />;
}
