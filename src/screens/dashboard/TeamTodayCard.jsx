import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, Card, SectionHeader, Touchable} from '../../components';
import {SegmentedBar} from '../../components/charts/SegmentedBar';
import {ROUTES} from '../../constants/routes';

const STATUS_TONES = {
  onDuty: 'success',
  notStarted: 'warning',
  ended: 'info',
  onLeave: 'accent',
};

export function TeamTodayCard({counts}) {
  const {t} = useTranslation('dashboard');
  const navigation = useNavigation();
  const segments = Object.entries(STATUS_TONES).map(([status, tone]) => ({
    label: t(`team.${status}`, {count: counts[status]}),
    value: counts[status],
    tone,
  }));

  return (
    <Card>
      <SectionHeader
        title={t('team.title')}
        action={{
          label: t('team.openMap'),
          onPress: () => navigation.navigate(ROUTES.team),
        }}
      />
      {segments.some(({value}) => value > 0) ? (
        <Touchable onPress={() => navigation.navigate(ROUTES.attendance)}>
          <SegmentedBar segments={segments} />
        </Touchable>
      ) : (
        <AppText color="textSecondary">{t('team.nobodyExpected')}</AppText>
      )}
    </Card>
  );
}
