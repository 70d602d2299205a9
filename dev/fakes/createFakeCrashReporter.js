export function createFakeCrashReporter() {
  const reportedErrors = [];
  let user = null;

  return {
    setUser(newUser) {
      user = newUser;
    },
    reportError(error) {
      reportedErrors.push(error);
    },
    getUser: () => user,
    reportedErrors,
  };
}
