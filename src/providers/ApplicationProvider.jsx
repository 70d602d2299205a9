import {createContext, useContext, useSyncExternalStore} from 'react';

const AdaptersContext = createContext(null);
const ApplicationContext = createContext(null);

export function ApplicationProvider({adapters, application, children}) {
  return (
    <AdaptersContext value={adapters}>
      <ApplicationContext value={application}>{children}</ApplicationContext>
    </AdaptersContext>
  );
}

/** @returns {import('../native/adapterTypes').Adapters} */
export function useAdapters() {
  return useContext(AdaptersContext);
}

export function useApplication() {
  return useContext(ApplicationContext);
}

/** @returns {import('../session/createApplicationState').ApplicationState} */
export function useApplicationState() {
  const {subscribe, getState} = useApplication();
  return useSyncExternalStore(subscribe, getState);
}
