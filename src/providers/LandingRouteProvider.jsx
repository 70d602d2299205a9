import {createContext, useContext, useMemo, useState} from 'react';

const LandingRouteContext = createContext(null);

export function LandingRouteProvider({children}) {
  const [landingRouteName, setLandingRouteName] = useState(null);
  const value = useMemo(
    () => ({landingRouteName, setLandingRouteName}),
    [landingRouteName],
  );
  return <LandingRouteContext value={value}>{children}</LandingRouteContext>;
}

/** Names the screen that the next session opens over Home, once. */
export function useLandingRoute() {
  return useContext(LandingRouteContext);
}
