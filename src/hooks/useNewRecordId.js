import {useState} from 'react';
import {v7 as uuidv7} from 'uuid';

/** One id for the lifetime of a form, so that submitting it twice creates one record. */
export function useNewRecordId() {
  const [id] = useState(() => uuidv7());
  return id;
}
