import {useEffect, useTransition} from 'react';
import {
  addDays,
  formatDate,
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
  resolveLocalTime,
} from '../../../src/domain/time';
import {createServerClock} from '../../api/createServerClock';
import {API_URL} from '../apiUrl';
import {useCompanyTime} from '../useCompanyTime';
import {Section} from './controls';

const ADVANCE_MINUTES = [2, 10, 60];
const JUMP_TIMES = ['09:00', '17:31'];
const DATE_FORMAT = {weekday: 'short', day: 'numeric', month: 'short'};

const serverClock = createServerClock(API_URL);
const otherTabs = new BroadcastChannel('clock');

// The lock is shared by all tabs, so none runs more than a step ahead.
function moveClock(clock, {offsetMs, isJump}) {
  return navigator.locks.request('clock', () =>
    isJump ? clock.jumpToOffset(offsetMs) : clock.advanceToOffset(offsetMs),
  );
}

export function ClockSection({phone}) {
  const {clock} = phone.adapters;
  const {timeMs, timeZone} = useCompanyTime(phone);
  const [isMoving, startMoving] = useTransition();
  const date = getLocalDate(timeMs, timeZone);
  const time = getLocalTime(timeMs, timeZone);

  useEffect(() => {
    otherTabs.onmessage = event => moveClock(clock, event.data);
  }, [clock]);

  function moveAllClocks(movement) {
    otherTabs.postMessage(movement);
    return moveClock(clock, movement);
  }

  function advanceMinutes(minuteCount) {
    return serverClock.advance(minuteCount * MINUTE_MS, offsetMs =>
      moveAllClocks({offsetMs, isJump: false}),
    );
  }

  async function jumpToNextTime(targetTime) {
    const targetDate = addDays(date, targetTime > time ? 0 : 1);
    const offsetMs = await serverClock.jumpTo(
      resolveLocalTime(targetDate, targetTime, timeZone),
    );
    await moveAllClocks({offsetMs, isJump: true});
  }

  return (
    <Section
      icon="clock-outline"
      title="Clock"
      detail={`${formatDate(date, 'en-GB', DATE_FORMAT)}, ${time} · ${timeZone}`}>
      <fieldset className="buttons" disabled={isMoving}>
        {ADVANCE_MINUTES.map(minuteCount => (
          <button
            key={minuteCount}
            onClick={() => startMoving(() => advanceMinutes(minuteCount))}>
            +{minuteCount} min
          </button>
        ))}
      </fieldset>
      <fieldset className="buttons" disabled={isMoving}>
        {JUMP_TIMES.map(targetTime => (
          <button
            key={targetTime}
            onClick={() => startMoving(() => jumpToNextTime(targetTime))}>
            Jump to {targetTime}
          </button>
        ))}
      </fieldset>
    </Section>
  );
}
