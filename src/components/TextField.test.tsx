import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, Platform, TextInput } from 'react-native';
import { Button } from './Button';
import { TextField } from './TextField';
import { ThemeProvider } from './theme/Theme';

function Form() {
  const [text, setText] = useState('');
  return (
    <>
      <TextField label="字段" value={text} onChangeText={setText} />
      <Button title="填入" onPress={() => setText('试用期')} />
      <Button title="清空" onPress={() => setText('')} />
    </>
  );
}

const field = () => screen.getByLabelText('字段');

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    render(<Form />, { wrapper: ThemeProvider });
  });

  test('typed text is never written back to the field', () => {
    const before = field();
    for (const text of ['shi', 'shi yong', '试用']) {
      fireEvent.changeText(field(), text);
      expect(field().props.value).toBeUndefined();
      expect(field().props.defaultValue).toBe('');
    }
    expect(field() === before).toBe(true);
  });

  test('the app can fill the field, also with the same text again', () => {
    for (let round = 0; round < 2; round++) {
      fireEvent.changeText(field(), '离婚');
      fireEvent.press(screen.getByText('填入'));
      expect(field()).toHaveDisplayValue('试用期');
    }
  });

  // On a new colour or size, React Native's shadow node sets the native text to this prop.
  test('a new text size redraws what was typed, not what the app last filled in', () => {
    fireEvent.press(screen.getByText('填入'));
    const before = field();
    fireEvent.changeText(before, '离婚');
    const window = Dimensions.get('window');
    act(() =>
      Dimensions.set({
        window: { ...window, fontScale: window.fontScale + 1 },
      }),
    );
    expect(field().props.defaultValue).toBe('离婚');
    expect(field() === before).toBe(true);
  });

  // Until something is typed, Android sets the native text to this prop whenever the input's frame changes.
  test('clearing what the app filled in leaves nothing to come back', () => {
    fireEvent.press(screen.getByText('填入'));
    const before = field();
    fireEvent.press(screen.getByText('清空'));
    expect(field().props.defaultValue).toBe('');
    expect(field() === before).toBe(true);
  });

  test('the app clears the field in place, so the keyboard stays', () => {
    fireEvent.changeText(field(), '离婚');
    const before = field();
    const { clear } = screen.UNSAFE_getByType(TextInput).instance;
    clear.mockClear();
    fireEvent.press(screen.getByText('清空'));
    expect(clear).toHaveBeenCalledTimes(1);
    expect(field() === before).toBe(true);
  });
});
