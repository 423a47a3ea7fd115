import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => 'Calendar');

/** What the picker hands over in the Azores at 23:30, when it is already the next day in UTC. */
function lateInTheAzores() {
  const picked = new Date('2027-01-06T00:30:00Z');
  return Object.assign(picked, { getFullYear: () => 2027, getMonth: () => 0, getDate: () => 5 });
}

test('gives the day that the user picked, whatever the day is in UTC', async () => {
  const onChange = jest.fn();
  render(<DateField label="Date of care" value="2027-01-02" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Date of care, 2 Jan 2027', expanded: false }));
  act(() => screen.getByTestId('calendar').props.onValueChange({}, lateInTheAzores()));
  expect(onChange.mock.calls).toEqual([['2027-01-05']]);
});
