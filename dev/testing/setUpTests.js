/* global afterEach, beforeEach, expect, jest */
import {format} from 'node:util';

let consoleMessages;

beforeEach(() => {
  // Libraries bypass the clock adapter. RTK Query's real timers would outlive a
  // test file, and with them its worker would miss Jest's 500 ms exit timeout.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

  consoleMessages = [];
  const recordMessage = (...values) => consoleMessages.push(format(...values));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
