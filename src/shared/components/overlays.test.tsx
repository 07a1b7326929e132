import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createApiError } from '@/store/apiError';
import { renderComponent } from '@/testing/render';

import { Button } from './Button';
import { confirmAction } from './confirm';
import { OptionSheet } from './OptionSheet';
import { ReasonSheet } from './ReasonSheet';
import { showToast } from './toast';

describe('showToast', () => {
  test('announces the message', () => {
    renderComponent(<></>);
    act(() => showToast('Saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  test('removes the message after a delay', () => {
    renderComponent(<></>);
    act(() => showToast('Saved'));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.runOnlyPendingTimers());
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirmAction to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  const requestConfirmation = () =>
    confirmAction({ title: 'Delete it?', message: 'It is gone.', confirmLabel: 'Delete' }).then(onAnswer);
  renderComponent(<Button label="Open" onPress={requestConfirmation} />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
  expect(screen.queryByText('Delete it?')).toBeNull();
});

describe('ReasonSheet', () => {
  const renderSheet = (onSubmit: () => Promise<unknown>) =>
    renderComponent(
      <ReasonSheet
        visible
        title="Reject"
        label="Comment"
        submitLabel="Send"
        maxLength={10}
        onSubmit={onSubmit}
        onClose={jest.fn()}
      />,
    );

  test.each(['   ', 'Far too many letters'])('cannot submit %j', async (text) => {
    renderSheet(jest.fn());
    await userEvent.paste(screen.getByLabelText('Comment'), text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the text and shows the error when submitting fails', async () => {
    renderSheet(() => Promise.reject(createApiError('FORBIDDEN', { status: 403 })));
    await userEvent.paste(screen.getByLabelText('Comment'), 'Busy week');
    await userEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Busy week');
  });
});

test('OptionSheet filters a long list by the search text', async () => {
  const options = Array.from({ length: 12 }, (_, value) => ({ value, label: `Branch ${value}` }));
  renderComponent(
    <OptionSheet title="Branch" options={options} value={null} onSelect={jest.fn()} onClose={jest.fn()} />,
  );
  await userEvent.paste(screen.getByLabelText('Search'), ' branch 11');

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});
