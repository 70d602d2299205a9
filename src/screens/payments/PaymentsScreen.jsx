import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AddButton, EmptyState, PagedRecordList, Screen} from '../../components';
import {ScopedListToolbar} from '../../components/filters/ScopedListToolbar';
import {PaymentRow} from '../../components/payments/PaymentRow';
import {ROUTES} from '../../constants/routes';
import {groupBy} from '../../domain/grouping';
import {useScopedRecords} from '../../hooks/useScopedRecords';
import {selectPayments} from '../../store/selectors/payment';
import {DayTotalsRow} from './DayTotalsRow';

const FILTER_NAMES = ['clientId', 'userId'];

const getDate = row => row.date;

/** Puts a row with `dayPayments` before the payments of each date. */
function insertTotalsRows(payments) {
  return [...groupBy(payments, getDate)].flatMap(([date, dayPayments]) => [
    {id: date, date, dayPayments},
    ...dayPayments,
  ]);
}

export function PaymentsScreen({navigation}) {
  const {t} = useTranslation('payments');
  const payments = useSelector(selectPayments);
  const list = useScopedRecords('payment', payments, FILTER_NAMES);
  const {records, paging, filters, scope} = list;
  const rows = useMemo(() => insertTotalsRows(records), [records]);

  const isTeamUnavailable =
    scope === 'team' && (paging.isLoading || Boolean(paging.error));
  const isDayPartial = date =>
    isTeamUnavailable || (paging.hasMore && date === records.at(-1).date);
  const renderRow = row =>
    row.dayPayments ? (
      <DayTotalsRow
        date={row.date}
        payments={row.dayPayments}
        filters={filters}
        isPartial={isDayPartial(row.date)}
      />
    ) : (
      <PaymentRow payment={row} />
    );
  const addAction = {
    label: t('add'),
    icon: 'plus',
    onPress: () =>
      navigation.navigate(ROUTES.paymentForm, {clientId: filters.clientId}),
  };

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={<ScopedListToolbar list={list} />}
      floatingAction={!list.showsEmptyState && <AddButton {...addAction} />}>
      <PagedRecordList
        key={JSON.stringify(filters)}
        records={rows}
        paging={paging}
        isFiltered={list.isFiltered}
        getDate={getDate}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="cash"
            title={t(`empty.${scope}.title`)}
            message={t(`empty.${scope}.message`)}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
