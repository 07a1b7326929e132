import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/render';
import { createMember, MEMBER_ID } from '@/testing/sessionFixtures';
import { createPage, type StubRequest } from '@/testing/stubServer';

import { MemberPicker } from './MemberPicker';

const RAVI = createMember({ id: 'ravi', name: 'Ravi Kumar' });
const ZOYA = createMember({ id: 'zoya', name: 'Zoya Khan' });
const LEAVER = createMember({ id: 'mohan', name: 'Mohan Lal', status: 'inactive' });

function renderPicker(value = '') {
  const onChange = jest.fn();
  const listMembers = ({ params }: StubRequest) =>
    createPage(params.search === 'zo' ? [ZOYA] : [createMember(), LEAVER, RAVI]);
  renderComponent(
    <MemberPicker label="Employee" value={value} excludedId={MEMBER_ID} onChange={onChange} />,
    {
      stubs: { 'GET /members': listMembers, 'GET /members/ravi': RAVI },
    },
  );
  return onChange;
}

test('shows the name of the initial member', async () => {
  renderPicker('ravi');

  expect(await screen.findByRole('button', { name: 'Employee: Ravi Kumar' })).toBeOnTheScreen();
});

test('offers neither former members nor the excluded one', async () => {
  renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Employee: Choose' }));

  await screen.findByText('Ravi Kumar');
  expect(screen.queryByText(/Mohan Lal|Asha Verma/)).toBeNull();
});

test('finds a member through the server’s search', async () => {
  const onChange = renderPicker();
  fireEvent.press(screen.getByRole('button', { name: 'Employee: Choose' }));

  fireEvent.changeText(screen.getByLabelText('Search by name or mobile'), 'zo');
  fireEvent.press(await screen.findByText('Zoya Khan'));

  expect(onChange).toHaveBeenCalledWith(ZOYA);
});
