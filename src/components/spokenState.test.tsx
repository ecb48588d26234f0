import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { choiceState, expandedState } from './spokenState';
import { Tappable } from './Tappable';

function renderOn(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  render(
    <>
      <Tappable label="甲" onPress={() => {}} {...choiceState('radio', true)} />
      <Tappable
        label="乙"
        onPress={() => {}}
        {...choiceState('checkbox', false)}
      />
      <Tappable label="丙" onPress={() => {}} {...expandedState(true)} />
    </>,
  );
}

afterEach(() => jest.restoreAllMocks());

test('VoiceOver gets no role or state that React Native words in English', () => {
  renderOn('ios');
  const [chosen, unchosen, expanded] = screen.getAllByRole('button');
  expect(chosen).toBeSelected();
  expect(unchosen).not.toBeSelected();
  expect(chosen.props.accessibilityState.checked).toBeUndefined();
  expect(expanded).not.toBeExpanded();
  expect(expanded).toHaveAccessibilityValue({ text: '已展开' });
});

test('TalkBack gets the roles and states themselves', () => {
  renderOn('android');
  expect(screen.getByRole('radio')).toBeChecked();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.getByRole('button')).toBeExpanded();
});
