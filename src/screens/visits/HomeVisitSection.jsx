import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow} from '../../components';
import {OpenVisitCard} from '../../components/visits/OpenVisitCard';
import {ROUTES} from '../../constants/routes';
import {useOpenVisit} from '../../hooks/useVisits';
import {useActiveWorkDay} from '../../hooks/useWorkDay';

/** On duty, shows the open visit or else the way to start one. */
export function HomeVisitSection() {
  const {t} = useTranslation('visits');
  const navigation = useNavigation();
  const workDay = useActiveWorkDay();
  const openVisit = useOpenVisit();

  if (!workDay) {
    return null;
  }
  if (openVisit) {
    return <OpenVisitCard visit={openVisit} />;
  }
  return (
    <Card>
      <ListRow
        icon="map-marker-check-outline"
        tone="info"
        title={t('home.title')}
        subtitle={t('home.message')}
      />
      <Button
        isCompact
        label={t('checkIn.title')}
        onPress={() => navigation.navigate(ROUTES.checkIn)}
      />
    </Card>
  );
}
