/** Entities whose records the phone writes itself; the feed has none of them. */
export const LOCAL_ENTITIES = ['localPhoto', 'locationPoint', 'userValue'];
