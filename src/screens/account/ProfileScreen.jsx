import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AppText,
  DetailRow,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
} from '../../components';
import {ManagerRow} from '../../components/users/ManagerRow';
import {UserSummaryCard} from '../../components/users/UserSummaryCard';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {useAdapters} from '../../providers/ApplicationProvider';
import {selectCompany, selectCurrentUser} from '../../store/selectors/session';
import {DeletionRequestRow} from './DeletionRequestRow';
import {LanguageRow, ThemeRow} from './PreferenceRows';
import {SignOutButton} from './SignOutButton';
import {SignOutOtherPhonesRow} from './SignOutOtherPhonesRow';

export function ProfileScreen({navigation}) {
  const {t} = useTranslation('account');
  const {formatDate} = useFormatters();
  const {config} = useAdapters();
  const user = useSelector(selectCurrentUser);
  const company = useSelector(selectCompany);

  return (
    <Screen title={t('title')}>
      <UserSummaryCard user={user} />
      <ListCard>
        <DetailRow label={t('company:title')} value={company.name} />
        <ManagerRow user={user} />
        <DetailRow
          label={t('users:fields.joinedOn')}
          value={formatDate(user.joinedOn)}
        />
      </ListCard>
      <SectionHeader title={t('preferences.title')} />
      <ListCard>
        <LanguageRow />
        <ThemeRow />
      </ListCard>
      <SectionHeader title={t('security')} />
      <ListCard>
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title={t('privacy.title')}
          subtitle={t('privacy.summary')}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.privacy)}
        />
        <ListRow
          icon="eye-outline"
          tone="accent"
          title={t('timeline:views.title')}
          subtitle={t('timeline:views.summary')}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.timelineViews)}
        />
        <SignOutOtherPhonesRow />
        <DeletionRequestRow />
      </ListCard>
      <SignOutButton />
      <AppText variant="detail" color="textSecondary" align="center">
        {t('version', {version: config.appVersion})}
      </AppText>
    </Screen>
  );
}
