import {useFormatters} from '../../hooks/useFormatters';
import {Quotation} from '../text/Quotation';
import {ListRow} from './ListRow';

/** One event of a record, with the note or reason typed for it. Also accepts the props of ListRow. */
export function HistoryRow({occurredAt, text, ...rowProps}) {
  const {formatDateTime} = useFormatters();
  return (
    <ListRow subtitle={formatDateTime(occurredAt)} {...rowProps}>
      {text && <Quotation text={text} selectable />}
    </ListRow>
  );
}
