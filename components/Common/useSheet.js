import {useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Holds a sheet's visibility; spread `props` onto the sheet. `openFor(subject)` also stores what the
 * sheet is about, and keeps it after closing so that the exit animation shows the same content.
 */
export function useSheet() {
  const [isVisible, setIsVisible] = useState(false);
  const [subject, setSubject] = useState(undefined);

  function openFor(nextSubject) {
    Keyboard.dismiss();
    setSubject(nextSubject);
    setIsVisible(true);
  }
  const open = () => openFor(undefined);
  const close = () => setIsVisible(false);

  return {subject, open, openFor, close, props: {isVisible, onClose: close}};
}
