import { maskSignInAddress } from './signInAddress';

test.each([
  [{ mobile: '9876543210' }, '+91 98••• •3210'],
  [{ email: 'asha.verma@example.com' }, 'as•••@example.com'],
  [{ email: 'a@example.com' }, 'a•••@example.com'],
])('masks %j', (address, expected) => {
  expect(maskSignInAddress(address)).toBe(expected);
});
