import {useTranslation} from 'react-i18next';
import {isAwayFromClient} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns the `chips` of a ListRow for the irregularities of a stop's position. */
export function useStopFlagChips({distanceM, mocked}) {
  const {t} = useTranslation('visits');
  const {formatDistance} = useFormatters();
  return [
    isAwayFromClient(distanceM) && {
      tone: 'warning',
      label: t('flags.away', {distance: formatDistance(distanceM)}),
    },
    mocked && {tone: 'error', label: t('flags.mocked')},
  ];
}
