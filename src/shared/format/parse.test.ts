import { formatMobile, getInitials } from './contact';
import {
  countCharacters,
  normalizeIdentifier,
  parseDate,
  parseEmail,
  parseMobile,
  parseMoney,
  parseNumber,
  parseTimeOfDay,
} from './parse';

test.each([
  ['₹ 1,20,000', 12_000_000],
  ['Rs. 500/-', 50_000],
  ['१५,०००', 1_500_000],
  ['19.9', 1990],
  ['1.005', null],
  ['-5', null],
  ['1e5', null],
  ['', null],
])('parseMoney(%j) is %s', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each([
  ['१२.५', 12.5],
  [' -2 ', -2],
  ['.5', 0.5],
  ['12 days', null],
  ['', null],
])('parseNumber(%j) is %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['+91 98765-43210', '9876543210'],
  ['098765 43210', '9876543210'],
  ['९८७६५४३२१०', '9876543210'],
  ['9123456789', '9123456789'],
  ['5876543210', null],
  ['98765', null],
])('parseMobile(%j) is %s', (text, expected) => {
  expect(parseMobile(text)).toBe(expected);
});

test.each([
  [' Asha@Example.com ', 'asha@example.com'],
  ['asha@example', null],
])('parseEmail(%j) is %s', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  ['5/1/2027', '2027-01-05'],
  ['05-01-2027', '2027-01-05'],
  ['०५०१२०२७', '2027-01-05'],
  ['29/02/2028', '2028-02-29'],
  ['29/02/2027', null],
  ['01/13/2027', null],
  ['5/1/27', null],
])('parseDate(%j) is %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test.each([
  ['9', 'AM', '09:00'],
  ['930', 'PM', '21:30'],
  ['12:15', 'AM', '00:15'],
  ['12:15', 'PM', '12:15'],
  ['18:30', 'AM', '18:30'],
  ['6.30 pm', 'AM', '18:30'],
  ['24:00', 'AM', null],
  ['9:75', 'AM', null],
] as const)('parseTimeOfDay(%j, %s) is %s', (text, period, expected) => {
  expect(parseTimeOfDay(text, period)).toBe(expected);
});

test('normalizes an identifier typed with spaces, lower case and Devanagari digits', () => {
  expect(normalizeIdentifier(' abcde १२३४ f')).toBe('ABCDE1234F');
});

test('counts an emoji as one character', () => {
  expect(countCharacters(' 🎉a ')).toBe(2);
});

test('groups a mobile number', () => {
  expect(formatMobile('9876543210')).toBe('98765 43210');
});

test.each([
  ['asha rani verma', 'AV'],
  ['Asha', 'A'],
  ['राम कुमार', 'र'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
