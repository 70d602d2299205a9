import {useTranslation} from 'react-i18next';
import {AmountText, AppText, Column, Row, StatusChip} from '../../components';
import {sumAmounts} from '../../domain/money';
import {useFormatters} from '../../hooks/useFormatters';

/** @param {{title: string, totals: Array<{method: string, total: number}>}} props */
export function MethodTotalsRow({title, totals}) {
  const {t} = useTranslation('payments');
  const {formatMoney} = useFormatters();
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <AppText variant="label" color="textSecondary">
          {title}
        </AppText>
        <AmountText
          variant="header"
          amount={sumAmounts(totals.map(({total}) => total))}
        />
      </Row>
      {totals.length > 0 && (
        <Row gap="xs" isWrapping>
          {totals.map(({method, total}) => (
            <StatusChip
              key={method}
              tone="success"
              label={`${t(`methods.${method}`)} ${formatMoney(total)}`}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
