import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, ListCard, ListRow} from '../../components';
import {ExampleTable} from './ExampleTable';
import {StepScreen} from './StepScreen';

export function FileStep({flow}) {
  const {t} = useTranslation('imports');
  const {entity} = flow;

  return (
    <StepScreen
      flow={flow}
      note={t('file.limits')}
      action={{
        label: t('file.choose'),
        icon: 'file-upload-outline',
        onPress: flow.pickFile,
      }}>
      <Card>
        <Column gap="xs">
          <AppText role="heading" variant="section">
            {t('file.title')}
          </AppText>
          <AppText color="textSecondary">{t(`${entity}.columns`)}</AppText>
        </Column>
        <ExampleTable rows={t(`${entity}.example`, {returnObjects: true})} />
      </Card>
      <ListCard>
        <ListRow
          icon="eye-outline"
          tone="info"
          title={t('file.previewTitle')}
          subtitle={t('file.previewMessage')}
        />
        <ListRow
          icon="sync"
          tone="success"
          title={t('file.repeatTitle')}
          subtitle={t(`${entity}.matching`)}
        />
      </ListCard>
    </StepScreen>
  );
}
