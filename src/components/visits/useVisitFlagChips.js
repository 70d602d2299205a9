import {useTranslation} from 'react-i18next';
import {isLowAccuracy} from '../../domain/geo';
import {useFormatters} from '../../hooks/useFormatters';

const FLAGS = [
  {name: 'away', tone: 'warning', isRaised: visit => visit.awayFromClient},
  {name: 'mocked', tone: 'error', isRaised: visit => visit.mocked},
  {name: 'lowAccuracy', tone: 'warning', isRaised: isLowAccuracy},
  {name: 'noPin', tone: 'neutral', isRaised: visit => visit.distanceM === null},
  {name: 'autoClosed', tone: 'neutral', isRaised: visit => visit.autoClosed},
];

/** Returns the props of a StatusChip for each irregularity of `visit`. */
export function useVisitFlagChips(visit) {
  const {t} = useTranslation('visits');
  const {formatDistance} = useFormatters();
  const distance = formatDistance(visit.distanceM ?? 0);
  return FLAGS.filter(flag => flag.isRaised(visit)).map(({name, tone}) => ({
    tone,
    label: t(`flags.${name}`, {distance}),
  }));
}
