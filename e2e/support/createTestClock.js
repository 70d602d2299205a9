import {createServerClock} from '../../dev/api/createServerClock';
import {
  MINUTE_MS,
  SECOND_MS,
  toTimeMs,
  toTimestamp,
} from '../../src/domain/time';

/** Moves the clocks of the server and of every phone in `phones` together. */
export function createTestClock(apiUrl, phones) {
  const serverClock = createServerClock(apiUrl);
  const evaluateOnPhones = (pageFunction, argument) =>
    Promise.all(phones.map(phone => phone.evaluate(pageFunction, argument)));

  return {
    getInstant: async () => toTimestamp(await serverClock.getTime()),

    /** Every timer of the app fires, in order. */
    advance: ({minutes = 0, seconds = 0}) =>
      serverClock.advance(
        minutes * MINUTE_MS + seconds * SECOND_MS,
        stepOffsetMs =>
          evaluateOnPhones(
            ({adapters}, offsetMs) => adapters.clock.advanceToOffset(offsetMs),
            stepOffsetMs,
          ),
      ),

    /** The phones behave as if they were suspended until `instant`. */
    async jumpTo(instant) {
      await Promise.all(phones.map(phone => phone.waitUntilIdle()));
      await evaluateOnPhones(
        ({adapters}, offsetMs) => adapters.clock.jumpToOffset(offsetMs),
        await serverClock.jumpTo(toTimeMs(instant)),
      );
    },
  };
}
