import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dialogs } from '../../testing/phoneDialogs';
import { DateField } from './DateField';

const field = (onChange) => <DateField label="Date of care" value="2027-01-02" onChange={onChange} />;
const closedField = () => screen.getByRole('button', { name: 'Date of care, 2 Jan 2027', expanded: false });

async function open(onChange) {
  render(field(onChange));
  await userEvent.press(closedField());
}

async function pick(timestamp) {
  if (Platform.OS === 'ios') {
    const calendar = screen.getByTestId('calendar');
    return act(() => calendar.props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }));
  }
  dialogs.date.marked = timestamp;
  await act(async () => dialogs.date.ok());
}

afterEach(() => jest.spyOn(Date.prototype, 'getDate').mockRestore());

test('gives the day that the user picked, whatever the day is in UTC', async () => {
  const onChange = jest.fn();
  await open(onChange);
  // In the Azores it is 23:30 on the day before.
  jest.spyOn(Date.prototype, 'getDate').mockReturnValue(5);
  await pick(Date.parse('2027-01-06T00:30:00Z'));
  expect(onChange.mock.calls).toEqual([['2027-01-05']]);
});

if (Platform.OS === 'android') {
  test('the dialog keeps the marked day while the screen under it is drawn again', async () => {
    const [earlier, latest] = [jest.fn(), jest.fn()];
    await open(earlier);
    dialogs.date.marked = new Date(2027, 0, 4, 12).getTime();
    screen.rerender(field(latest));
    await act(async () => dialogs.date.ok());
    expect(latest.mock.calls).toEqual([['2027-01-04']]);
    expect(earlier).not.toHaveBeenCalled();
    expect(closedField()).toBeVisible();
  });

  test('the dialog opens again after Cancel, and closes with its screen', async () => {
    const onChange = jest.fn();
    await open(onChange);
    await act(async () => dialogs.date.cancel());
    await userEvent.press(closedField());
    expect(dialogs.date).not.toBeNull();
    screen.unmount();
    expect(dialogs.date).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
  });
}
