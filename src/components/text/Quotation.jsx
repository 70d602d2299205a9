import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';

/** What a user typed, in the language's quotation marks. Also accepts the props of AppText. */
export function Quotation({text, ...textProps}) {
  const {t} = useTranslation();
  return <AppText {...textProps}>{t('quotation', {text})}</AppText>;
}
