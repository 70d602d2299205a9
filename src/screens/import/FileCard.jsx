import {useTranslation} from 'react-i18next';
import {
  DetailRow,
  LinkButton,
  ListCard,
  ListRow,
  SelectionSheet,
} from '../../components';
import {useSheet} from '../../hooks/useSheet';

/** Shows the picked file, and lets the user pick another file or worksheet. */
export function FileCard({flow}) {
  const {t} = useTranslation('imports');
  const sheet = useSheet();
  const {rowCount, headerRowNumber, sheetName, sheetNames} = flow.report;

  return (
    <>
      <ListCard>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={flow.request.file.name}
          subtitle={t('file.summary', {count: rowCount, headerRowNumber})}
          control={
            <LinkButton
              label={t('common:actions.change')}
              accessibilityLabel={t('file.chooseAnother')}
              onPress={flow.pickFile}
            />
          }
        />
        {sheetNames.length > 1 && (
          <DetailRow
            label={t('file.worksheet')}
            value={sheetName}
            onPress={sheet.open}
          />
        )}
      </ListCard>
      <SelectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('file.worksheet')}
        options={sheetNames.map(name => ({value: name, label: name}))}
        value={sheetName}
        onSelect={flow.selectSheet}
      />
    </>
  );
}
