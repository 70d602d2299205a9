import {createContext, useContext} from 'react';
import {Provider as StoreProvider} from 'react-redux';

const SessionContext = createContext(null);

export function SessionProvider({session, children}) {
  // The key discards all component state when the user changes.
  return (
    <SessionContext key={session.userId} value={session}>
      <StoreProvider store={session.store}>{children}</StoreProvider>
    </SessionContext>
  );
}

/** The signed-in user's session; `null` outside `SessionProvider`. */
export function useSession() {
  return useContext(SessionContext);
}
