import { fireEvent, screen } from '@testing-library/react-native';

import { createBirthday } from '@/testing/communityFixtures';
import { renderComponent } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';
import { createProblem, type Stub } from '@/testing/stubServer';

import { BirthdayCards } from './BirthdayCards';

const WISH_BUTTON = { name: 'Wish Ravi Kumar a happy birthday' };

function sendWish(response: Stub) {
  renderComponent(<BirthdayCards birthdays={[createBirthday()]} />, {
    stubs: { 'PUT /birthdays/member-2/wish': response },
  });
  fireEvent.press(screen.getByRole('button', WISH_BUTTON));
}

test('sends a wish in one tap', async () => {
  sendWish(null);

  expect(await screen.findByText('Wished')).toBeOnTheScreen();
});

test('keeps the button when the wish is refused', async () => {
  sendWish(createProblem(409, 'BIRTHDAY_NOT_TODAY'));

  expect(await screen.findByText('You can send a wish only on the birthday itself.')).toBeOnTheScreen();
  expect(screen.getByRole('button', WISH_BUTTON)).toBeOnTheScreen();
});

test('shows the day and month of an upcoming birthday, with no wish', () => {
  renderComponent(<BirthdayCards birthdays={[createBirthday({ date: '2026-06-14', daysUntil: 5 })]} />);

  expect(screen.getByText('14 Jun')).toBeOnTheScreen();
  expect(screen.queryByRole('button', WISH_BUTTON)).toBeNull();
});

test('celebrates the member on their own birthday', () => {
  const wisherNames = ['Anil', 'Bina', 'Chetan', 'Deepa', 'Esha'];
  renderComponent(
    <BirthdayCards birthdays={[createBirthday({ memberId: MEMBER_ID, name: 'Asha', wisherNames })]} />,
  );

  expect(screen.getByText('Happy birthday, Asha!')).toBeOnTheScreen();
  expect(screen.getByText('Wishes from Anil, Bina, Chetan and 2 others')).toBeOnTheScreen();
  expect(screen.queryByText('Birthdays')).toBeNull();
});

test('links to the full list when there are more than three', () => {
  const birthdays = [1, 2, 3, 4].map((daysUntil) =>
    createBirthday({ memberId: `member-${daysUntil}`, daysUntil }),
  );
  const { navigate } = renderComponent(<BirthdayCards birthdays={birthdays} />);

  fireEvent.press(screen.getByRole('button', { name: 'See all' }));

  expect(screen.getAllByText('Ravi Kumar')).toHaveLength(3);
  expect(navigate).toHaveBeenCalledWith('Birthdays');
});
