import {useCallback, useState} from 'react';

/** Holds the open state of one bottom sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return {isOpen, open, close};
}
