import {useContext} from 'react';
import {FormattersContext} from '../providers/FormattersProvider';

/** @returns {ReturnType<typeof import('../i18n/formatters').createFormatters>} */
export function useFormatters() {
  return useContext(FormattersContext);
}
