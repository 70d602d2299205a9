import {Formik} from 'formik';
import {useTranslation} from 'react-i18next';
import {AppText, DateField} from '../../components';
import {findUnmappedField, listVisibleFields} from '../../domain/imports';
import {useToday} from '../../hooks/useToday';
import {ColumnField} from './ColumnField';
import {FileCard} from './FileCard';
import {StepScreen} from './StepScreen';

export function MappingStep({flow}) {
  const {t} = useTranslation('imports');
  const today = useToday();
  const {entity, request, report, isRunning} = flow;
  // Cleared during a request, so that a repeated error scrolls into view again.
  const missingField = isRunning ? undefined : findUnmappedField(report);
  const initialValues = {
    mapping: report.mapping,
    openingBalanceDate: request.openingBalanceDate ?? today,
  };

  return (
    <Formik
      key={`${request.file.uri} ${report.sheetName}`}
      initialValues={initialValues}
      onSubmit={flow.loadPreview}>
      {({values: {mapping}, submitForm}) => (
        <StepScreen
          flow={flow}
          background="card"
          action={{label: t('mapping.submit'), onPress: submitForm}}>
          <FileCard flow={flow} />
          <AppText color="textSecondary">{t('mapping.message')}</AppText>
          {listVisibleFields(entity, mapping).map(field => (
            <ColumnField
              key={field.name}
              field={field}
              report={report}
              isMissing={field.name === missingField}
            />
          ))}
          {Boolean(mapping.openingBalance) && (
            <DateField
              name="openingBalanceDate"
              label={t(
                mapping.openingBalanceDate
                  ? 'mapping.defaultBalanceDate'
                  : 'mapping.balanceDate',
              )}
              hint={t('clients:form.openingBalanceDateHint')}
              maximum={today}
            />
          )}
        </StepScreen>
      )}
    </Formik>
  );
}
