import {createContext} from 'react';

/** The colour behind the content: `page` or `card`. Cards on `card` are outlined. */
export const BackgroundContext = createContext('page');

/** An element that every Screen shows under its header. */
export const ScreenBannerContext = createContext(null);
