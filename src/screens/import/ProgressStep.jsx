import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  Illustration,
  ProgressBar,
  Row,
  Screen,
} from '../../components';
import {useAppTheme} from '../../hooks/useAppTheme';

const STAGES = ['uploading', 'saving', 'downloading'];
const ICON_SIZE = 22;

function getStage({step, uploadRatio}) {
  if (step === 'downloading') {
    return 'downloading';
  }
  return uploadRatio < 1 ? 'uploading' : 'saving';
}

function StageRow({label, isCurrent, isComplete}) {
  const {colors} = useAppTheme();
  return (
    <Row gap="md">
      {isCurrent ? (
        <ActivityIndicator aria-hidden size={ICON_SIZE} color={colors.link} />
      ) : (
        <Icon
          name={isComplete ? 'check-circle' : 'circle-outline'}
          color={isComplete ? 'success' : 'outline'}
          size={ICON_SIZE}
        />
      )}
      <AppText
        variant={isCurrent ? 'label' : 'labelLight'}
        color={isCurrent ? 'text' : 'textSecondary'}
        style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

export function ProgressStep({flow}) {
  const {t} = useTranslation('imports');
  const stage = getStage(flow);
  const stageIndex = STAGES.indexOf(stage);
  // Only the upload reports progress within its stage.
  const completedStageCount =
    stage === 'uploading' ? flow.uploadRatio : stageIndex;

  return (
    <Screen title={t(`${flow.entity}.title`)}>
      <Column gap="xl" style={styles.content}>
        <Column align="center">
          <Illustration
            scene="clipboard"
            icon="file-table-outline"
            badgeIcon="arrow-up"
            badgeTone="info"
          />
          <AppText role="heading" variant="header" align="center">
            {t('progress.title')}
          </AppText>
        </Column>
        <Card>
          <ProgressBar
            progress={completedStageCount / STAGES.length}
            label={t(`progress.${stage}`)}
          />
          {STAGES.map((name, index) => (
            <StageRow
              key={name}
              label={t(`progress.${name}`)}
              isCurrent={index === stageIndex}
              isComplete={index < stageIndex}
            />
          ))}
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  label: {flex: 1},
});
