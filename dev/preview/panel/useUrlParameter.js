import {useState} from 'react';

/** State that is kept in the query string, so that each tab has its own. */
export function useUrlParameter(name, defaultValue) {
  const [value, setValue] = useState(
    new URLSearchParams(location.search).get(name) ?? defaultValue,
  );

  function updateValue(nextValue) {
    const url = new URL(location.href);
    url.searchParams.set(name, nextValue);
    history.replaceState(null, '', url);
    setValue(nextValue);
  }

  return [value, updateValue];
}
