/** Entities whose records the phone writes itself; the feed has none of them. */
export const LOCAL_ENTITIES = ['localPhoto', 'locationPoint', 'userValue'];

/** The id of the `userValue` that holds how far this phone has tracked a day. */
export const TRACKING_CHECKPOINT_KEY = 'trackingCheckpoint';
