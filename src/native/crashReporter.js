const SENSITIVE_PATTERNS = [
  // A serialized object, even a truncated one.
  /\{[\s\S]*/g,
  // A URL, file path or email address.
  /\S*[/@]\S*/g,
  // A token, record id or encoded photo.
  /(?=[\w+=-]*\d)[\w+=-]{24,}/g,
  // A coordinate.
  /-?\d+\.\d+/g,
];

// Bugsnag copies a thrown non-error value into a section of its own.
const ALLOWED_METADATA_SECTIONS = ['app', 'device', 'user'];

const disabledCrashReporter = {setUser: () => {}, reportError: () => {}};

function redactMessage(message) {
  return SENSITIVE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '<redacted>'),
    message,
  );
}

function redactEvent(event) {
  event.breadcrumbs = [];
  for (const error of event.errors) {
    error.errorMessage = redactMessage(error.errorMessage);
  }
  for (const section of Object.keys(event.toJSON().metaData)) {
    if (!ALLOWED_METADATA_SECTIONS.includes(section)) {
      event.clearMetadata(section);
    }
  }
}

/** @returns {import('./adapterTypes').CrashReporter} */
export function createCrashReporter(Bugsnag, apiKey) {
  // Without a key the native client is not started, and Bugsnag.start throws.
  if (!apiKey) {
    return disabledCrashReporter;
  }
  Bugsnag.start({onBreadcrumb: () => false, onError: redactEvent});

  return {
    setUser(user) {
      Bugsnag.setUser(user?.id);
      if (user) {
        Bugsnag.addMetadata('user', 'role', user.role);
      } else {
        Bugsnag.clearMetadata('user', 'role');
      }
    },

    reportError: error => Bugsnag.notify(error),
  };
}
