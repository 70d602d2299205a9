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

/** A chip for each irregularity of `visit`; nothing for an ordinary one. */
export function VisitFlags({visit}) {
  const {t} = useTranslation('visits');
  const {formatDistance} = useFormatters();
  const flags = FLAGS.filter(flag => flag.isRaised(visit));
  const distance = formatDistance(visit.distanceM ?? 0);

  return (
    flags.length > 0 && (
      <Row gap="xs" isWrapping style={styles.flags}>
        {flags.map(({name, tone}) => (
          <StatusChip
            key={name}
            tone={tone}
            label={t(`flags.${name}`, {distance})}
          />
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  flags: {paddingTop: spacing.xs},
});
