import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, Illustration, Screen} from '../../components';
import {ReportList} from './ReportList';

export function ResultStep({flow: {entity, report}}) {
  const {t} = useTranslation('imports');
  const navigation = useNavigation();
  const changeCount = report.createdCount + report.updatedCount;
  const errorCount = report.errors.length;

  return (
    <Screen
      title={t(`${entity}.title`)}
      layout="fill"
      footer={
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      }>
      <ReportList report={report}>
        <Column aria-live="polite" align="center" gap="sm">
          <Illustration
            scene="clipboard"
            icon="file-table-outline"
            badgeIcon="check"
            badgeTone="success"
          />
          <AppText role="heading" variant="header" align="center">
            {t(`${entity}.imported`, {count: changeCount})}
          </AppText>
          {errorCount > 0 && (
            <AppText color="textSecondary" align="center">
              {t('result.skipped', {count: errorCount})}
            </AppText>
          )}
        </Column>
      </ReportList>
    </Screen>
  );
}
