import {useContext} from 'react';
import {ShowSnackbarContext} from '../providers/SnackbarProvider';

/** @returns {(message: string, action?: {label: string, onPress: () => void}) => void} */
export function useSnackbar() {
  return useContext(ShowSnackbarContext);
}
