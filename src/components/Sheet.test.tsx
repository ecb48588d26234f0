import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { TextSheet } from './TextSheet';

function confirmOn(system: typeof Platform.OS): string[] {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', system);
  const calls: string[] = [];
  render(
    <TextSheet
      title="标题"
      paragraphs={[]}
      confirm={{ title: '分享', onPress: () => calls.push('share') }}
      onClose={() => calls.push('close')}
    />,
  );
  fireEvent.press(screen.getByLabelText('分享'));
  return calls;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, what follows a sheet waits for its dismissal', () => {
  const calls = confirmOn('ios');
  const modal = screen.UNSAFE_getByType(Modal);
  expect(modal.props.visible).toBe(false);
  expect(calls).toEqual([]);
  fireEvent(modal, 'dismiss');
  expect(calls).toEqual(['close', 'share']);
});

test.each(['android', 'web'] as const)(
  'on %s, it follows within the tap',
  system => {
    expect(confirmOn(system)).toEqual(['close', 'share']);
  },
);
