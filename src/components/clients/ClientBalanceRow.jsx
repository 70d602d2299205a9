import {useTranslation} from 'react-i18next';
import {useClientBalance} from '../../hooks/useBalances';
import {useFormatters} from '../../hooks/useFormatters';
import {Skeleton} from '../feedback/Skeleton';
import {SkeletonGroup} from '../feedback/SkeletonGroup';
import {ListRow} from '../lists/ListRow';
import {AmountText} from '../text/AmountText';

const STYLES_BY_SIGN = {
  [1]: {titleKey: 'owed', tone: 'warning'},
  [0]: {titleKey: 'settled', tone: 'success'},
  [-1]: {titleKey: 'credit', tone: 'success'},
};

/** What a client owes, and as of when. Also accepts the props of ListRow. */
export function ClientBalanceRow({clientId, ...rowProps}) {
  const {t} = useTranslation('balances');
  const {formatRecentTime} = useFormatters();
  const {balance, isLoading} = useClientBalance(clientId);

  if (!balance) {
    return (
      <ListRow
        icon="scale-balance"
        tone="neutral"
        title={t('balance')}
        subtitle={t(isLoading ? 'common:loading' : 'unavailable')}
        trailing={
          isLoading && (
            <SkeletonGroup>
              <Skeleton width={72} height={20} />
            </SkeletonGroup>
          )
        }
      />
    );
  }
  const {amount, asOf, adjustmentCount} = balance;
  const {titleKey, tone} = STYLES_BY_SIGN[Math.sign(amount)];
  return (
    <ListRow
      icon="scale-balance"
      tone={tone}
      title={t(titleKey)}
      subtitle={t(adjustmentCount > 0 ? 'asOfAdjusted' : 'asOf', {
        time: formatRecentTime(asOf),
        count: adjustmentCount,
      })}
      trailing={<AmountText variant="header" amount={Math.abs(amount)} />}
      {...rowProps}
    />
  );
}
