import { render, screen } from '@testing-library/react-native';
import { AppText } from '../AppText';
import { Columns } from './Columns';

test('a phone’s screen reader meets each side whole, after a text that names it', () => {
  render(
    <Columns earlier={<AppText>甲</AppText>} today={<AppText>乙</AppText>} />,
  );
  for (const [side, words] of [
    ['earlier', '旧条文甲'],
    ['today', '现行乙'],
  ]) {
    expect(screen.getByTestId(side)).toHaveTextContent(words);
    expect(screen.getByTestId(side)).toHaveProp('collapsable', false);
  }
});

test('an empty side is not named', () => {
  render(<Columns today={<AppText>乙</AppText>} />);
  expect(screen.getByTestId('earlier')).toBeEmptyElement();
});
