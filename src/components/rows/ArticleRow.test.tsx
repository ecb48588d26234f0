import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ThemeProvider } from '../theme/Theme';
import { ArticleRow } from './ArticleRow';

const article = {
  label: '第一条',
  caption: '灯笼的颜色',
  text: '某'.repeat(200),
};

function draw(props = {}, width = 390, fontScale = 1) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
  render(<ArticleRow article={article} onPress={() => {}} {...props} />, {
    wrapper: ThemeProvider,
  });
}

test.each([
  [320, 1, 19],
  [390, 1, 24],
  [1280, 1, 48],
  [390, 1.5, 16],
  [320, 3.5, 11],
])(
  'at width %d and scale %d a line has %d characters',
  (width, scale, count) => {
    draw({ lines: 1 }, width, scale);
    expect(screen.getByText(`${'某'.repeat(count)}…`)).toBeOnTheScreen();
  },
);

test('is one view and three texts, and speaks its label first', () => {
  draw({ isCurrent: true });
  const views = screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string',
  );
  expect(views.map(({ type }) => type)).toEqual([
    'View',
    'Text',
    'Text',
    'Text',
  ]);
  expect(screen.getByRole('button')).toHaveAccessibleName(
    /^第一条，当前条文，灯笼的颜色，某/,
  );
});

test('marks a term that only the caption holds', () => {
  draw({ terms: ['颜色'] });
  expect(screen.getByTestId('highlight')).toHaveTextContent('颜色');
});
