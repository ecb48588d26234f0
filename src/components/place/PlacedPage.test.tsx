import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { scrollEvent } from '../../../testing/scrollEvent';
import { PlacedPage } from './PlacedPage';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const page = () => screen.getByTestId('page');

const layOut = (width: number, height: number) =>
  fireEvent(page(), 'layout', { nativeEvent: { layout: { width, height } } });

beforeEach(async () => {
  jest.useFakeTimers();
  render(<PlacedPage testID="page" />);
  layOut(390, 600);
  await act(() => jest.advanceTimersByTimeAsync(400));
  fireEvent(page(), 'scrollBeginDrag');
  fireEvent.scroll(page(), scrollEvent(200));
  scrollTo.mockClear();
});

test('on a phone, a toast that leaves in mid-drag does not pull the page back', () => {
  layOut(390, 648);
  fireEvent.scroll(page(), scrollEvent(260));
  expect(scrollTo).not.toHaveBeenCalled();
});

test('an event that crosses a new width is answered with the place', () => {
  layOut(720, 300);
  fireEvent.scroll(page(), scrollEvent(90));
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: false });
});
