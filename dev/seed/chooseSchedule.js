import {getIsoWeekday, getLocalDate, getLocalTime} from '../../src/domain/time';

// One zone without daylight saving time for each hour of the day.
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'Pacific/Honolulu',
  'Pacific/Gambier',
  'Pacific/Pitcairn',
  'America/Phoenix',
  'America/Costa_Rica',
  'America/Panama',
  'America/Puerto_Rico',
  'America/Montevideo',
  'America/Noronha',
  'Atlantic/Cape_Verde',
  'Africa/Accra',
  'Africa/Lagos',
  'Africa/Johannesburg',
  'Africa/Nairobi',
  'Asia/Dubai',
  'Asia/Karachi',
  'Asia/Dhaka',
  'Asia/Bangkok',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Brisbane',
  'Pacific/Noumea',
  'Pacific/Majuro',
];
const SATURDAY = 6;
const SUNDAY = 7;

/** A six-day schedule in which `nowMs` is the late morning of a working day. */
export function chooseSchedule(nowMs) {
  const timeZone = TIME_ZONES.find(zone =>
    getLocalTime(nowMs, zone).startsWith('11:'),
  );
  const isSunday = getIsoWeekday(getLocalDate(nowMs, timeZone)) === SUNDAY;
  return {
    workStart: '09:00',
    workEnd: '17:00',
    timeZone,
    workingDays: [1, 2, 3, 4, 5, isSunday ? SUNDAY : SATURDAY],
  };
}
