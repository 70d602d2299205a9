import {i18n, NAMESPACES} from '.';

/**
 * Describes a failure in the user's words. Finds `errors.<code>` in any
 * namespace and interpolates the error's own fields.
 *
 * @param {{code?: string}} [error]
 */
export function translateError(error) {
  const retryAfterMinutes =
    error?.retryAfterS && Math.ceil(error.retryAfterS / 60);
  return i18n.t([`errors.${error?.code}`, 'errors.unknown'], {
    ns: NAMESPACES,
    context: retryAfterMinutes ? 'timed' : undefined,
    replace: {...error, retryAfterMinutes},
  });
}
