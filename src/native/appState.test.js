import {createAppState} from './appState';

function createFixture(currentState) {
  const listeners = new Set();
  const AppState = {
    currentState,
    addEventListener(eventName, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  const values = [];
  return {
    values,
    unsubscribe: createAppState(AppState).subscribe(value =>
      values.push(value),
    ),
    emitState: state => listeners.forEach(listener => listener(state)),
  };
}

test('reports the background at once in a headless launch', () => {
  expect(createFixture('background').values).toEqual([false]);
});

test('stays in the foreground under an iOS system dialog', () => {
  const {emitState, values} = createFixture('active');

  emitState('inactive');
  emitState('active');

  expect(values).toEqual([true]);
});

test('reports changes until the listener unsubscribes', () => {
  const {emitState, unsubscribe, values} = createFixture('active');

  emitState('background');
  unsubscribe();
  emitState('active');

  expect(values).toEqual([true, false]);
});
