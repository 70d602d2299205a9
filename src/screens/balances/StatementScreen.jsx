import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, MonthSwitcher, Screen} from '../../components';
import {QueryList} from '../../components/lists/QueryList';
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
  const query = useOnlineQuery(salesApi.endpoints.getStatement, {
    clientId,
    month,
  });
  const {data: statement, fetchedAt} = query;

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
      <QueryList
        query={query}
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

        emptyState={
          <EmptyState
            icon="file-document-outline"
            badgeIcon={null}
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
