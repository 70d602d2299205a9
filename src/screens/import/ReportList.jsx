import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  EmptyState,
  RecordList,
  SummaryCard,
  UnderlineTabs,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {CreatedRow, SkippedRow, UpdatedRow} from './reportRows';

const getRowNumber = row => String(row.rowNumber);

function listGroups({createdRows, updatedRows, errors}) {
  return [
    {name: 'created', rows: createdRows, RowComponent: CreatedRow},
    {name: 'updated', rows: updatedRows, RowComponent: UpdatedRow},
    {name: 'skipped', rows: errors, RowComponent: SkippedRow},
  ].filter(group => group.rows.length > 0);
}

/** Lists the rows of an import report by outcome. `children` are shown above its figures. */
export function ReportList({report, children}) {
  const {t} = useTranslation('imports');
  const {formatNumber} = useFormatters();
  const [selectedName, setSelectedName] = useState(null);
  const groups = listGroups(report);
  // The last group is the one that most needs the user's attention.
  const group =
    groups.find(({name}) => name === selectedName) ?? groups[groups.length - 1];
  if (!group) {
    return (
      <EmptyState
        icon="file-table-outline"
        badgeIcon="check"
        badgeTone="success"
        title={t('preview.unchangedTitle')}
        message={t('preview.unchangedMessage', {count: report.rowCount})}
      />
    );
  }

  const counts = {
    created: report.createdCount,
    updated: report.updatedCount,
    unchanged: report.unchangedCount,
    skipped: report.errors.length,
  };
  const header = (
    <>
      {children}
      <SummaryCard
        items={Object.entries(counts).map(([name, count]) => ({
          value: formatNumber(count),
          label: t(`outcomes.${name}`),
        }))}
      />
      {groups.length > 1 && (
        <UnderlineTabs
          options={groups.map(({name}) => ({
            value: name,
            label: t(`outcomes.${name}`),
          }))}
          value={group.name}
          onChange={setSelectedName}
        />
      )}
      {group.rows.length < counts[group.name] && (
        <AppText variant="detail" color="textSecondary">
          {t('preview.truncated', {count: group.rows.length})}
        </AppText>
      )}
    </>
  );

  return (
    <RecordList
      records={group.rows}
      getKey={getRowNumber}
      renderRow={row => <group.RowComponent row={row} />}
      header={header}
    />
  );
}
