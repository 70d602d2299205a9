import {getInitials} from './initials';

it.each([
  ['Maya Okafor', 'MO'],
  ['  maya ', 'M'],
  ['Ángel de la Cruz', 'ÁC'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
