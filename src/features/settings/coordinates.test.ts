import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '12.9716, 77.5946',
  ' (12.9716 77.5946) ',
  '12.9716° N, 77.5946° E',
  '१२.९७१६, ७७.५९४६',
  `12°58'17.76"N 77°35'40.56"E`,
  'https://www.google.com/maps/@12.9716,77.5946,17z',
  'https://maps.google.com/?q=12.9716%2C77.5946',
  'https://www.google.com/maps/place/Shop/@13.1,77.1,17z/data=!3d12.9716!4d77.5946',
  'geo:12.9716,77.5946',
])('reads %s', (text) => {
  const coordinates = parseCoordinates(text);
  expect(coordinates && formatCoordinates(coordinates)).toBe('12.971600, 77.594600');
});

test.each(['', '12.9716', '91.5, 77.5', '12.5, 181.5', 'https://maps.app.goo.gl/abc123', '12, MG Road'])(
  'refuses %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
