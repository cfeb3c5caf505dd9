import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {ConfirmSheet} from './ConfirmSheet';
import {useSheet} from './useSheet';

export const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

// The back button, Android's back key and iOS's swipe. Any other action follows a successful save.
const BACK_ACTION_TYPES = new Set(['GO_BACK', 'POP']);

/**
 * While `isDirty`, asks before the user goes back from this screen. `replace`, `popTo` and
 * `popToTop` pass without a question, so a form leaves with one of them after saving.
 */
export function DiscardGuard({isDirty}) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const isConfirmed = useRef(false);

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.has(action.type)) {
      sheet.openFor(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function confirmDiscard() {
    isConfirmed.current = true;
    sheet.close();
  }

  function leaveIfConfirmed() {
    if (isConfirmed.current) {
      navigation.dispatch(sheet.subject);
    }
  }

  return (
    <ConfirmSheet
      {...sheet.props}
      {...DISCARD_PROMPT}
      onConfirm={confirmDiscard}
      onHidden={leaveIfConfirmed}
    />
  );
}
