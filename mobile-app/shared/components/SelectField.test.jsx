import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, FlatList, Modal, StyleSheet, TouchableWithoutFeedback, View } from 'react-native';
import { SelectField } from './SelectField';

// The tallest keyboards, as on a phone held sideways, with their row of suggestions.
const KEYBOARD_SHARE = 0.6;

test('the last match of a search can be scrolled clear of the keyboard', async () => {
  const { width, height } = Dimensions.get('window');
  View.prototype.measureInWindow.mockImplementation((report) => report(16, 200, width - 32, 48));
  const options = [...'ABCDEFGHIJ'].map((label) => ({ value: label, label }));
  render(<SelectField label="Letter" options={options} />);
  await userEvent.press(screen.getByRole('button', { name: /^Letter/ }));

  // The library centres the list in the window, and makes no room for a keyboard.
  const list = screen.UNSAFE_getByType(FlatList);
  let sheet = list;
  while (!StyleSheet.flatten(sheet.props.style)?.height) sheet = sheet.parent;
  const below = (height * (1 - parseFloat(StyleSheet.flatten(sheet.props.style).height) / 100)) / 2;
  const room = StyleSheet.flatten(list.props.contentContainerStyle)?.paddingBottom ?? 0;
  expect(Math.ceil(below + room)).toBeGreaterThanOrEqual(height * KEYBOARD_SHARE);
});

test('a double tap leaves the list open, and a later tap beside it closes it', () => {
  jest.useFakeTimers();
  View.prototype.measureInWindow.mockImplementation((report) => report(16, 200, 300, 48));
  render(<SelectField label="Letter" options={[{ value: 'A', label: 'A' }]} />);
  fireEvent.press(screen.getByRole('button', { name: /^Letter/ }));
  function isOpenAfterTappingBackdrop(ms) {
    jest.setSystemTime(Date.now() + ms);
    fireEvent.press(screen.UNSAFE_getByType(Modal).findAllByType(TouchableWithoutFeedback)[0]);
    return screen.UNSAFE_queryByType(Modal) !== null;
  }
  expect([isOpenAfterTappingBackdrop(300), isOpenAfterTappingBackdrop(700)]).toEqual([true, false]);
});
