/** Characters in a name, title or reference. The server enforces the same limits. */
export const MAX_NAME_LENGTH = 200;

/** Characters in a note or reason. */
export const MAX_NOTE_LENGTH = 2000;

/** Stops in a dispatch, and clients in one weekday's visit plan. */
export const MAX_STOP_COUNT = 200;

/** A shorter list has no search field. */
export const MIN_SEARCHABLE_ROW_COUNT = 8;

/** Rows in a section of Home or of a client's page, before "See all". */
export const MAX_SECTION_ROW_COUNT = 3;
