import {createContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters} from '../i18n/formatters';
import {useAdapters} from './ApplicationProvider';

export const FormattersContext = createContext(null);

/** The defaults serve the screens that come before a company is known. */
export function FormattersProvider({
  timeZone = 'UTC',
  currency = 'USD',
  children,
}) {
  const {clock, locale} = useAdapters();
  const {language} = useTranslation().i18n;
  const formatters = useMemo(
    () =>
      createFormatters({
        language,
        regionCode: locale.regionCode,
        timeZone,
        currency,
        getTime: () => clock.getTime(),
      }),
    [language, locale, timeZone, currency, clock],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
