import {useSelector} from 'react-redux';
import {ListRow} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {selectIsRecordPending} from '../../store/selectors/records';

export function HolidayRow({holiday, control}) {
  const {formatLongDate} = useFormatters();
  const isPending = useSelector(state =>
    selectIsRecordPending(state, 'holiday', holiday.id),
  );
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
