import {IconDisc} from '../badges/IconDisc';
import {ClientRow} from '../clients/ClientRow';

/** Also accepts the props of ClientRow. */
export function NumberedClientRow({number, tone = 'neutral', ...rowProps}) {
  return (
    <ClientRow leading={<IconDisc text={number} tone={tone} />} {...rowProps} />
  );
}
