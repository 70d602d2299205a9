import {useTranslation} from 'react-i18next';
import {AmountText, DetailRow, ListCard, ListRow} from '../../components';
import {ClientLinkRow} from '../../components/clients/ClientLinkRow';
import {groupBy} from '../../domain/grouping';
import {sumAmounts} from '../../domain/money';
import {useFormatters} from '../../hooks/useFormatters';

const ENTRY_KINDS = ['openingBalance', 'sale', 'breakage', 'payment'];

/** The month's first and last balance, and each kind of entry's sum. `asOf` is null for a past month. */
export function StatementSummary({clientId, statement, asOf}) {
  const {t} = useTranslation('balances');
  const {formatRecentTime, formatMoney} = useFormatters();
  const {startBalance, entries, hiddenAmount, endBalance} = statement;
  const entriesByKind = groupBy(entries, entry => entry.kind);
  const sumKind = kind =>
    sumAmounts(entriesByKind.get(kind).map(entry => entry.amount));

  return (
    <ListCard>
      <ClientLinkRow clientId={clientId} />
      <DetailRow
        label={t('statement.startBalance')}
        value={formatMoney(startBalance)}
      />
      {ENTRY_KINDS.filter(kind => entriesByKind.has(kind)).map(kind => (
        <DetailRow
          key={kind}
          label={t(`statement.totals.${kind}`)}
          value={formatMoney(sumKind(kind))}
        />
      ))}
      {hiddenAmount !== 0 && (
        <DetailRow
          label={t('statement.otherTeams')}
          value={formatMoney(hiddenAmount)}
        />
      )}
      <ListRow
        title={t(asOf ? 'balance' : 'statement.endBalance')}
        subtitle={asOf && t('asOf', {time: formatRecentTime(asOf)})}
        trailing={<AmountText variant="header" amount={endBalance} />}
      />
    </ListCard>
  );
}
