import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, MonthSwitcher, RecordList, Screen} from '../../components';
import {getMonth} from '../../domain/time';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {useToday} from '../../hooks/useToday';
import {salesApi} from '../../store/endpoints/sales';
import {StatementEntryRow} from './StatementEntryRow';
import {StatementSummary} from './StatementSummary';

const getDate = entry => entry.date;
const renderEntry = entry => <StatementEntryRow entry={entry} />;

export function StatementScreen({route}) {
  const {clientId} = route.params;
  const {t} = useTranslation('balances');
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const {
    data: statement,
    fetchedAt,
    refresh,
    ...status
  } = useOnlineQuery(salesApi.endpoints.getStatement, {clientId, month});

  return (
    <Screen
      title={t('statement.title')}
      layout="fill"
      toolbar={
        <MonthSwitcher
          month={month}
          onChange={setMonth}
          maximum={currentMonth}
        />
      }>
      <RecordList
        records={statement?.entries ?? []}
        getDate={getDate}
        renderRow={renderEntry}
        header={
          statement && (
            <StatementSummary
              clientId={clientId}
              statement={statement}
              asOf={month === currentMonth ? fetchedAt : null}
            />
          )
        }
        onRefresh={refresh}
        onRetry={refresh}
        {...(!statement && status)}
        emptyState={
          <EmptyState
            icon="file-document-outline"
            badgeIcon={null}
            title={t('statement.empty')}
          />
        }
      />
    </Screen>
  );
}
