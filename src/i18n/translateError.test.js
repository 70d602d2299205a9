import {translateError} from './translateError';

it('translates a known code', () => {
  expect(translateError({code: 'forbidden'})).toBe(
    "Your role doesn't allow this.",
  );
});

it('hides the technical message of an unexpected error', () => {
  expect(translateError(new TypeError('items is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});

it.each(['internal', 'unavailable'])('attributes %s to the server', code => {
  expect(translateError({code})).toBe(
    'The server had a problem. Try again in a moment.',
  );
});
