import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFormatters} from '../../hooks/useFormatters';
import {
  selectClockOffsetMs,
  selectHasClockSkew,
} from '../../store/selectors/syncStatus';
import {Notice} from '../feedback/Notice';

export function ClockSkewNotice() {
  const {t} = useTranslation('sync');
  const {formatDuration} = useFormatters();
  const hasClockSkew = useSelector(selectHasClockSkew);
  const clockOffsetMs = useSelector(selectClockOffsetMs);

  if (!hasClockSkew) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t(clockOffsetMs > 0 ? 'clockSkew.behind' : 'clockSkew.ahead', {
        duration: formatDuration(Math.abs(clockOffsetMs)),
      })}
      message={t('clockSkew.message')}
    />
  );
}
