import {useTranslation} from 'react-i18next';
import {AppText, Card, SectionHeader} from '../../components';
import {BarRow} from '../../components/charts/BarRow';
import {ORDER_TYPE_STYLES} from '../../components/orders/orderStyles';
import {useFormatters} from '../../hooks/useFormatters';

export function SalesByTypeCard({sales}) {
  const {t} = useTranslation('reports');
  const {formatMoney} = useFormatters();
  const maxTotal = Math.max(...sales.map(({total}) => total));
  return (
    maxTotal > 0 && (
      <>
        <SectionHeader title={t('types.title')} />
        <Card>
          {sales.map(({type, orderCount, total}) => (
            <BarRow
              key={type}
              label={t(`orders:types.${type}`)}
              detail={t('orderCount', {count: orderCount})}
              value={formatMoney(total)}
              ratio={total / maxTotal}
              tone={ORDER_TYPE_STYLES[type].tone}
            />
          ))}
          <AppText variant="detail" color="textSecondary">
            {t('types.formula')}
          </AppText>
        </Card>
      </>
    )
  );
}

export function CollectionsByMethod({report: {collectionsByMethod, totals}}) {
  const {t} = useTranslation('reports');
  const {formatMoney} = useFormatters();
  return collectionsByMethod
    .filter(({paymentCount}) => paymentCount > 0)
    .map(({method, paymentCount, total}) => (
      <BarRow
        key={method}
        label={t(`payments:methods.${method}`)}
        detail={t('paymentCount', {count: paymentCount})}
        value={formatMoney(total)}
        ratio={total / totals.collectedAmount}
        tone="success"
      />
    ));
}

export function VisitShares({figures}) {
  return (
    <>
      <ShareRow
        metric="orderShare"
        part={figures.visitWithOrderCount}
        whole={figures.visitCount}
        tone="warning"
      />
      <ShareRow
        metric="planAdherence"
        part={figures.completedPlannedVisitCount}
        whole={figures.plannedVisitCount}
        tone="accent"
      />
    </>
  );
}

function ShareRow({metric, part, whole, tone}) {
  const {t} = useTranslation('reports');
  const {formatPercent} = useFormatters();
  return (
    whole > 0 && (
      <BarRow
        label={t(`metrics.${metric}`)}
        detail={t('share', {part, whole})}
        value={formatPercent(part / whole)}
        ratio={part / whole}
        tone={tone}
      />
    )
  );
}
