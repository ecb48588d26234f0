import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, View } from 'react-native';
import { useKeptPlace } from './useKeptPlace';

function Page() {
  const { scrollProps, onSoughtLayout } = useKeptPlace(1);
  return (
    <ScrollView testID="view" {...scrollProps}>
      <View
        testID="sought"
        onLayout={event => onSoughtLayout(event.nativeEvent.layout.y)}
      />
    </ScrollView>
  );
}

const layOut = (testID: string, layout: object) =>
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout } });
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    scrollTo.mockClear();
    render(<Page />);
  });

  test.each([
    ['view', 'sought'],
    ['sought', 'view'],
  ])('a first layout with no size is outlived, %s before %s', (...order) => {
    order.forEach(testID => layOut(testID, { height: 0, y: 9000 }));
    expect(scrollTo).not.toHaveBeenCalled();
    order.forEach(testID => layOut(testID, { height: 500, y: 600 }));
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: false });
  });

  test('a later layout does not undo scrolling', () => {
    layOut('view', { height: 500 });
    fireEvent.scroll(screen.getByTestId('view'), {
      nativeEvent: { contentOffset: { y: 50 }, contentSize: { height: 1000 } },
    });
    layOut('sought', { y: 600 });
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('text that takes focus does not scroll the page', () => {
    expect(screen.getByTestId('view')).toHaveProp('scrollsChildToFocus', false);
  });
});
