import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {DecimalMarkCard} from './DecimalMarkCard';
import {ReportList} from './ReportList';
import {StepScreen} from './StepScreen';

export function PreviewStep({flow}) {
  const {t} = useTranslation('imports');
  const {entity, report} = flow;
  const changeCount = report.createdCount + report.updatedCount;
  const errorCount = report.errors.length;
  const action =
    changeCount > 0
      ? {
          label: t(`${entity}.submit`, {count: changeCount}),
          onPress: flow.importRows,
        }
      : {
          label: t('file.chooseAnother'),
          variant: 'outline',
          onPress: flow.pickFile,
        };

  return (
    <StepScreen
      flow={flow}
      layout="fill"
      action={action}
      note={
        changeCount > 0 &&
        errorCount > 0 &&
        t('preview.skipNote', {count: errorCount})
      }>
      <ReportList report={report}>
        <DecimalMarkCard flow={flow} />
        {entity === 'users' && report.createdCount > 0 && (
          <Notice
            icon="email-outline"
            message={t('preview.invitations', {count: report.createdCount})}
          />
        )}
      </ReportList>
    </StepScreen>
  );
}
