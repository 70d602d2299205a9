import {useTranslation} from 'react-i18next';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

export function NotSyncedMark() {
  const {t} = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="cloud-upload-outline" size={14} color="warning" />
      <AppText variant="chip" color="warning">
        {t('notSynced')}
      </AppText>
    </Row>
  );
}
