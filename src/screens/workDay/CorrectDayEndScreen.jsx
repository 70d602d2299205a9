import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  DetailRow,
  FormScreen,
  ListCard,
  NotFoundScreen,
  Notice,
  TimeField,
} from '../../components';
import {getLocalTime, toTimeMs} from '../../domain/time';
import {createDayEndSchema} from '../../domain/validation/dayEnd';
import {applyAutoEnd, resolveEndTimeMs} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {useAdapters} from '../../providers/ApplicationProvider';
import {correctWorkDayEnd} from '../../store/commands/workDay';
import {selectTimeZone} from '../../store/selectors/session';
import {
  selectEarliestEndMs,
  selectOwnWorkDays,
} from '../../store/selectors/workDay';

export function CorrectDayEndScreen({route}) {
  const {t} = useTranslation('workDay');
  const {clock} = useAdapters();
  const workDays = useSelector(selectOwnWorkDays);
  // Read once, so that the form stays mounted while saving changes the status.
  const [workDay] = useState(() =>
    workDays
      .map(storedWorkDay => applyAutoEnd(storedWorkDay, clock.getTime()))
      .find(
        ({date, status}) =>
          date === route.params.date && status === 'autoEnded',
      ),
  );

  if (!workDay) {
    return <NotFoundScreen title={t('correctEnd.title')} />;
  }
  return <DayEndForm workDay={workDay} />;
}

function DayEndForm({workDay}) {
  const {t} = useTranslation('workDay');
  const {formatDuration, formatLongDate, formatTime} = useFormatters();
  const dispatch = useDispatch();
  const timeZone = useSelector(selectTimeZone);
  const earliestMs = useSelector(state => selectEarliestEndMs(state, workDay));
  const bounds = {earliestMs, latestMs: toTimeMs(workDay.autoEndAt), timeZone};

  function getDurationHint(endTime) {
    const endMs = resolveEndTimeMs(endTime, bounds);
    return (
      endMs &&
      t('correctEnd.durationHint', {
        duration: formatDuration(endMs - toTimeMs(workDay.startAt)),
      })
    );
  }

  return (
    <FormScreen
      title={t('correctEnd.title')}
      initialValues={{endTime: getLocalTime(workDay.autoEndAt, timeZone)}}
      validationSchema={createDayEndSchema(bounds)}
      onSubmit={({endTime}) =>
        dispatch(
          correctWorkDayEnd(workDay.id, resolveEndTimeMs(endTime, bounds)),
        )
      }
      submitLabel={t('correctEnd.submit')}
      successMessage={t('correctEnd.success')}>
      {({values}) => (
        <>
          <ListCard>
            <DetailRow
              label={t('correctEnd.date')}
              value={formatLongDate(workDay.date)}
            />
            <DetailRow
              label={t('correctEnd.started')}
              value={formatTime(workDay.startAt)}
            />
            <DetailRow
              label={t('status.autoEnded')}
              value={formatTime(workDay.autoEndAt)}
            />
          </ListCard>
          <TimeField
            name="endTime"
            label={t('correctEnd.endTime')}
            hint={getDurationHint(values.endTime)}
          />
          <Notice
            icon="shield-check-outline"
            message={t('correctEnd.consequence')}
          />
        </>
      )}
    </FormScreen>
  );
}
