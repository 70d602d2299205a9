import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  DetailRow,
  ListCard,
  ListRow,
  NotSyncedMark,
  Screen,
  SectionHeader,
} from '../../components';
import {ROUTES} from '../../constants/routes';
import {formatTimeZone} from '../../domain/timeZoneLabel';
import {getWorkWindow} from '../../domain/workWindow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useToday} from '../../hooks/useToday';
import {formatCurrencyName} from '../../i18n/currencies';
import {
  selectCompany,
  selectCurrentSchedule,
} from '../../store/selectors/session';
import {HolidaysSection} from '../holidays/HolidaysSection';

function formatWorkHours({workStart, workEnd}) {
  return `${workStart}–${workEnd}`;
}

/** A card of one record's settings, under a header that opens its form. */
function SettingsSection({title, editLabel, entity, id, onEdit, children}) {
  const {t} = useTranslation();
  const isPending = useIsRecordPending(entity, id);
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: t('actions.edit'),
          accessibilityLabel: editLabel,
          onPress: onEdit,
        }}
      />
      <ListCard>
        {children}
        {isPending && <NotSyncedMark />}
      </ListCard>
    </>
  );
}

function WorkDayRules({schedule}) {
  const {t} = useTranslation('company');
  const {formatTime} = useFormatters();
  const {earliestStartMs, latestStartMs, autoEndMs} = getWorkWindow(
    schedule,
    useToday(),
  );
  return (
    <>
      <SectionHeader title={t('rules.title')} />
      <ListCard>
        <ListRow
          icon="play-outline"
          tone="success"
          title={t('rules.start')}
          subtitle={t('rules.startWindow', {
            from: formatTime(earliestStartMs),
            to: formatTime(latestStartMs),
          })}
        />
        <ListRow
          icon="map-marker-path"
          tone="info"
          title={t('fields.trackingInterval')}
          subtitle={t('rules.tracking')}
        />
        <ListRow
          icon="timer-off-outline"
          tone="warning"
          title={t('rules.autoEnd')}
          subtitle={t('rules.autoEndTime', {time: formatTime(autoEndMs)})}
        />
      </ListCard>
    </>
  );
}

export function CompanyScreen({navigation}) {
  const {t} = useTranslation('company');
  const {formatWeekday} = useFormatters();
  const {refresh} = useSyncRefresh();
  const timeMs = useCurrentTime();
  const company = useSelector(selectCompany);
  const schedule = useSelector(selectCurrentSchedule);
  const weekdayNames = schedule.workingDays.map(weekday =>
    formatWeekday(weekday, 'short'),
  );

  return (
    <Screen title={t('title')} onRefresh={refresh}>
      <SettingsSection
        title={t('details.title')}
        editLabel={t('details.edit')}
        entity="company"
        id={company.id}
        onEdit={() => navigation.navigate(ROUTES.companyForm)}>
        <DetailRow label={t('fields.name')} value={company.name} />
        <DetailRow
          label={t('fields.currency')}
          value={formatCurrencyName(company.currency)}
        />
      </SettingsSection>
      <SettingsSection
        title={t('schedule.title')}
        editLabel={t('schedule.edit')}
        entity="workSchedule"
        id={schedule.id}
        onEdit={() => navigation.navigate(ROUTES.workSchedule)}>
        <DetailRow
          label={t('fields.workHours')}
          value={formatWorkHours(schedule)}
        />
        <DetailRow
          label={t('fields.workingDays')}
          value={weekdayNames.join(', ')}
        />
        <DetailRow
          label={t('fields.timeZone')}
          value={formatTimeZone(schedule.timeZone, timeMs)}
        />
      </SettingsSection>
      <HolidaysSection />
      <WorkDayRules schedule={schedule} />
    </Screen>
  );
}

export function useCompanyCaption() {
  return formatWorkHours(useSelector(selectCurrentSchedule));
}
