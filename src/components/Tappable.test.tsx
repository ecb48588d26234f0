import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

let clock = 0;

/** Taps each control in turn as a phone reports it, and returns the labels of those that acted. */
function actedOn(taps) {
  const acted: string[] = [];
  clock += 10_000;
  for (const { label, view = label, after = 150, pageX = 100 } of taps) {
    render(<Tappable label={label} onPress={() => acted.push(label)} />);
    fireEvent.press(screen.getByLabelText(label), {
      currentTarget: view,
      nativeEvent: { pageX, pageY: 100, timestamp: (clock += after) },
    });
  }
  return acted;
}

test.each([
  ['on what lay beneath', { label: 'b', pageX: 110 }, ['a']],
  ['on a control that changed its meaning', { label: 'b', view: 'a' }, ['a']],
  ['on a new control of the same name', { label: 'a', view: 'b' }, ['a']],
  ['on a control that stays', { label: 'a' }, ['a', 'a']],
  ['elsewhere', { label: 'b', pageX: 148 }, ['a', 'b']],
  ['after a pause', { label: 'b', after: 400 }, ['a', 'b']],
  ['by a key', { label: 'b', pageX: 0 }, ['a', 'b']],
])('a second tap %s', (_, second, acted) => {
  expect(actedOn([{ label: 'a' }, second])).toEqual(acted);
});
