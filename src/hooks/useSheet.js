import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';

/** Holds the open state of one bottom sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return {isOpen, open, close};
}
