import {useSelector} from 'react-redux';
import {selectCompany} from '../../store/selectors/session';
import {TextField} from './TextField';

/** Its value is the typed text, which the form's schema parses. */
export function AmountField(textFieldProps) {
  const {currency} = useSelector(selectCompany);
  return <TextField inputMode="decimal" unit={currency} {...textFieldProps} />;
}
