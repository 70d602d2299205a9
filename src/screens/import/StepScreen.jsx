import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText, Button, Notice, ProgressBar, Screen} from '../../components';
import {translateError} from '../../i18n/translateError';
import {selectIsOffline} from '../../store/selectors/syncStatus';
import {StepIndicator} from './StepIndicator';

/** The frame of a step that waits for the user. `note` is shown above the `action` button. */
export function StepScreen({flow, action, note, ...screenProps}) {
  const {t} = useTranslation('imports');
  const isOffline = useSelector(selectIsOffline);
  const {entity, step, error, isRunning, uploadRatio} = flow;
  const visibleNote = isOffline ? t('offline') : note;

  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={
            error.code === 'payloadTooLarge'
              ? t('file.tooLarge')
              : translateError(error)
          }
        />
      )}
      {!error && Boolean(visibleNote) && (
        <AppText variant="detail" color="textSecondary" align="center">
          {visibleNote}
        </AppText>
      )}
      {isRunning && (
        <ProgressBar progress={uploadRatio} label={t('progress.uploading')} />
      )}
      <Button {...action} isLoading={isRunning} />
    </>
  );

  return (
    <Screen
      title={t(`${entity}.title`)}
      toolbar={<StepIndicator currentStep={step} />}
      footer={footer}
      {...screenProps}
    />
  );
}
