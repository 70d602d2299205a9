import {i18n, NAMESPACES} from '.';

/**
 * Describes a failure in the user's words. Finds `errors.<code>` in any
 * namespace and interpolates the error's own fields.
 *
 * @param {{code?: string}} [error]
 */
export function translateError(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.unknown'], {
    ns: NAMESPACES,
    replace: {...error},
  });
}
