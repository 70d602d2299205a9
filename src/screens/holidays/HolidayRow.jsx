import {ListRow} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';

export function HolidayRow({holiday, control}) {
  const {formatLongDate} = useFormatters();
  const isPending = useIsRecordPending('holiday', holiday.id);
  return (
    <ListRow
      icon="star-outline"
      tone="info"
      title={holiday.name}
      subtitle={formatLongDate(holiday.date)}
      isPending={isPending}
      control={control}
    />
  );
}
