import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  ListCard,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useActiveWorkDay} from '../../hooks/useWorkDay';
import {selectCompany, selectCurrentUser} from '../../store/selectors/session';

// Each section's topics: a key of `privacy.topics`, with its icon.
const SECTIONS = [
  {
    key: 'collected',
    tone: 'info',
    icons: {
      location: 'map-marker-outline',
      photos: 'camera-outline',
      records: 'clipboard-text-outline',
      phoneStatus: 'cellphone-information',
      crashReports: 'bug-outline',
    },
  },
  {
    key: 'audience',
    tone: 'accent',
    icons: {
      self: 'account-outline',
      managers: 'account-supervisor-outline',
      admins: 'shield-account-outline',
      colleagues: 'eye-off-outline',
    },
  },
  {
    key: 'protection',
    tone: 'success',
    icons: {encryption: 'lock-outline', deletion: 'delete-outline'},
  },
];

function TrackingNotice() {
  const {t} = useTranslation('account');
  const {formatTime} = useFormatters();
  const workDay = useActiveWorkDay();

  return workDay ? (
    <Notice
      icon="crosshairs-gps"
      title={t('privacy.onDutyTitle')}
      message={t('privacy.onDutyMessage', {
        time: formatTime(workDay.autoEndAt),
      })}
    />
  ) : (
    <Notice
      tone="success"
      icon="map-marker-off-outline"
      title={t('privacy.offDutyTitle')}
      message={t('privacy.offDutyMessage')}
    />
  );
}

export function PrivacyScreen() {
  const {t} = useTranslation('account');
  const company = useSelector(selectCompany);
  const manager = useRecord('user', useSelector(selectCurrentUser).managerId);
  const messageOptions = {
    companyName: company.name,
    managerName: manager?.name,
    context: manager ? undefined : 'noManager',
  };

  return (
    <Screen title={t('privacy.title')}>
      <TrackingNotice />
      {SECTIONS.map(({key, tone, icons}) => (
        <Fragment key={key}>
          <SectionHeader title={t(`privacy.sections.${key}`)} />
          <ListCard>
            {Object.entries(icons).map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={icon}
                tone={tone}
                title={t(`privacy.topics.${topic}.title`)}
                subtitle={t(`privacy.topics.${topic}.message`, messageOptions)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
