import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Notice} from '../../components';
import {ROUTES} from '../../constants/routes';
import {findUnconfirmedWorkDay} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {selectOwnWorkDays} from '../../store/selectors/workDay';

/** Asks for the real end of the latest day that ended automatically. */
export function UnconfirmedEndNotice({timeMs}) {
  const {t} = useTranslation('workDay');
  const {formatDate, formatTime} = useFormatters();
  const navigation = useNavigation();
  const workDays = useSelector(selectOwnWorkDays);
  const workDay = findUnconfirmedWorkDay(workDays, timeMs);

  if (!workDay) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="clock-edit-outline"
      title={t('correctEnd.noticeTitle', {date: formatDate(workDay.date)})}
      message={t('correctEnd.noticeMessage', {
        time: formatTime(workDay.autoEndAt),
      })}
      action={{
        label: t('correctEnd.title'),
        onPress: () =>
          navigation.navigate(ROUTES.correctDayEnd, {date: workDay.date}),
      }}
    />
  );
}
