import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isLowAccuracy} from '../../domain/geo';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme/metrics';
import {StatusChip} from '../badges/StatusChip';
import {Row} from '../layout/Row';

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

/** Renders nothing for an ordinary visit. */
export function VisitFlags({visit}) {
  const chips = useVisitFlagChips(visit);
  return (
    chips.length > 0 && (
      <Row gap="xs" isWrapping style={styles.flags}>
        {chips.map(chip => (
          <StatusChip key={chip.label} {...chip} />
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  flags: {paddingTop: spacing.xs},
});
