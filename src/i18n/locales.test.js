import * as en from './locales/en';
import * as es from './locales/es';

/** Maps each key path of a namespace to the sorted names that it interpolates. */
function getPlaceholdersByKey(node, path = '') {
  if (typeof node === 'string') {
    const names = [...node.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    // A singular form may spell out its count in one language only.
    return {
      [path]: [...new Set(names)].filter(name => name !== 'count').sort(),
    };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) =>
      getPlaceholdersByKey(child, `${path}.${key}`),
    ),
  );
}

it('has the same namespaces in English and Spanish', () => {
  expect(Object.keys(es)).toEqual(Object.keys(en));
});

it.each(Object.keys(en))(
  'has the same keys and placeholders in both languages for %s',
  namespace => {
    expect(getPlaceholdersByKey(es[namespace])).toEqual(
      getPlaceholdersByKey(en[namespace]),
    );
  },
);
