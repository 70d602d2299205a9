import {useTranslation} from 'react-i18next';
import {AppText, ListRow} from '../../components';
import {formatCoordinate} from '../../domain/coordinateText';
import {useFormatters} from '../../hooks/useFormatters';

function useValueFormatter() {
  const {t} = useTranslation('imports');
  const {formatDate, formatMoney, formatUnitPrice} = useFormatters();
  const formattersByField = {
    price: formatUnitPrice,
    openingBalance: formatMoney,
    openingBalanceDate: formatDate,
    role: role => t(`common:roles.${role}`),
    pin: formatCoordinate,
  };
  return (field, value) =>
    value === null
      ? t('preview.noValue')
      : (formattersByField[field]?.(value) ?? value);
}

export function CreatedRow({row}) {
  const {t} = useTranslation('imports');
  const formatValue = useValueFormatter();
  const details = row.changes
    .filter(({field}) => field !== 'name')
    .map(({field, newValue}) =>
      t('preview.detail', {
        context: field,
        value: formatValue(field, newValue),
      }),
    );
  return (
    <ListRow
      icon="plus"
      tone="success"
      title={row.name}
      subtitle={details.join(' · ')}
    />
  );
}

export function UpdatedRow({row}) {
  const {t} = useTranslation('imports');
  const formatValue = useValueFormatter();
  return (
    <ListRow icon="pencil-outline" tone="info" title={row.name}>
      {row.changes.map(({field, oldValue, newValue}) => (
        <AppText key={field} variant="detail" color="textSecondary">
          {`${t(`fields.${field}`)}: ${formatValue(field, oldValue)} → `}
          <AppText variant="strong">{formatValue(field, newValue)}</AppText>
        </AppText>
      ))}
    </ListRow>
  );
}

export function SkippedRow({row}) {
  const {t} = useTranslation('imports');
  const {rowNumber, name, columnName, code, field, value, details} = row;
  const reason = t([`rowErrors.${code}`, 'rowErrors.invalidValue'], {
    context: field,
    value,
    details,
  });
  return (
    <ListRow
      icon={code === 'duplicateRow' ? 'content-duplicate' : 'alert-outline'}
      tone={code === 'duplicateRow' ? 'neutral' : 'warning'}
      title={[t('preview.row', {rowNumber}), name].filter(Boolean).join(' · ')}
      subtitle={
        <>
          {Boolean(columnName) && (
            <AppText variant="strong">{`${columnName}: `}</AppText>
          )}
          {reason}
        </>
      }
    />
  );
}
