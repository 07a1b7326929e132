import { renderAppHook } from '@/testing/render';

import {
  addMonths,
  formatDateRange,
  formatDateTime,
  formatTimeOfDay,
  listDatesInMonth,
  toDate,
  toInstant,
} from './date';
import { useFormat } from './useFormat';

test('the date changes at midnight in India', () => {
  expect(toDate('2026-06-30T18:29:59Z')).toBe('2026-06-30');
  expect(toDate('2026-06-30T18:30:00Z')).toBe('2026-07-01');
});

test('formats an instant in Indian time', () => {
  expect(formatDateTime('2026-06-30T23:30:00Z')).toBe('01/07/2026, 5:00 AM');
});

test('converts an Indian time to an instant', () => {
  expect(toInstant('2026-07-01', '05:00')).toBe('2026-06-30T23:30:00.000Z');
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:30', '6:30 PM'],
])('formats %s as %s', (timeOfDay, expected) => {
  expect(formatTimeOfDay(timeOfDay)).toBe(expected);
});

test('formats a range of one day as a single date', () => {
  expect(formatDateRange('2026-06-08', '2026-06-08')).toBe('08/06/2026');
});

test('adds months across a year end', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('lists the leap day', () => {
  expect(listDatesInMonth('2028-02').at(-1)).toBe('2028-02-29');
});

describe('useFormat', () => {
  test.each([
    ['en', ['January 2027', 'Tue, 26/01/2027', '8h 5m', '1 day', '0.5 days', '2.1 km']],
    ['hi', ['जनवरी 2027', 'मंगल, 26/01/2027', '8 घं 5 मि', '1 दिन', '0.5 दिन', '2.1 किमी']],
  ] as const)('formats in %s', (language, expected) => {
    const format = renderAppHook(useFormat, { language }).result.current;

    expect([
      format.formatMonth('2027-01'),
      format.formatDateWithWeekday('2027-01-26'),
      format.formatDuration(485),
      format.formatDays(1),
      format.formatDays(0.5),
      format.formatDistance(2080),
    ]).toEqual(expected);
  });

  test.each([
    ['2026-12-31', 'Yesterday'],
    ['2027-01-01', 'Today'],
    ['2027-01-03', '03/01/2027'],
  ])('on 01/01/2027, %s is %s', (date, expected) => {
    const { formatRelativeDate } = renderAppHook(useFormat).result.current;
    expect(formatRelativeDate(date, '2027-01-01')).toBe(expected);
  });
});
