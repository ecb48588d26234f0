import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { List } from './List';

test.each(['ios', 'android'] as const)(
  "on %s a list keeps FlashList's own first batch",
  os => {
    jest.replaceProperty(Platform, 'OS', os);
    render(<List testID="list" data={[]} renderItem={() => null} />);
    const { props } = screen.getByTestId('list');
    expect(props.keyboardDismissMode).toBe('on-drag');
    expect(props.initialDrawBatchSize).toBeUndefined();
  },
);
