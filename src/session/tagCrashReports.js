import {selectCurrentUser} from '../store/selectors/session';

/**
 * Tags crash reports with the user's id and current role. Returns the function
 * that removes the tags.
 */
export function tagCrashReports({adapters: {crashReporter}, store, userId}) {
  let taggedRole;

  function updateTags() {
    const role = selectCurrentUser(store.getState())?.role;
    if (role !== taggedRole) {
      taggedRole = role;
      crashReporter.setUser({id: userId, role});
    }
  }

  updateTags();
  const unsubscribe = store.subscribe(updateTags);
  return () => {
    unsubscribe();
    crashReporter.setUser(null);
  };
}
