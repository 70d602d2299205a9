import {useLayoutEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {applyLanguage, i18n} from '../i18n';
import {useAdapters, useApplicationState} from './ApplicationProvider';

export function LanguageProvider({children}) {
  const {languageTag} = useAdapters().locale;
  const {language} = useApplicationState().preferences;

  useLayoutEffect(
    () => applyLanguage(language, languageTag),
    [language, languageTag],
  );

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
