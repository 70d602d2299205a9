import {HomeStats} from './HomeStats';

/** Home's content, in order. A section renders nothing when it doesn't apply. */
export const HOME_SECTIONS = [HomeStats];
