import { screen } from '@testing-library/react-native';
import { labels, launch, press } from '../../testing/app';
import { library } from '../../testing/statutes';

const [law, otherLaw] = library.laws;

/** The favorites have lost their dates. */
async function openFavorites() {
  const data = [`${law.id}-3`, `${otherLaw.id}-2`, `${law.id}-1`].map(
    articleId => ({ articleId }),
  );
  const environment = await launch();
  screen.unmount();
  environment.storage.values.set('favorites', JSON.stringify({ v: 1, data }));
  await launch(environment);
  await press('收藏', 'tab');
  return environment;
}

test('a favorite whose date was illegible shows none', async () => {
  await openFavorites();
  expect(labels(/日期不详/)).toHaveLength(3);
});

test('one tap shares the whole list as citations', async () => {
  const { platform } = await openFavorites();
  await press('分享全部');
  expect(platform.shared).toEqual([
    expect.stringMatching(
      `${law.title}.*第一条、第三条[^]*${otherLaw.title}.*第二条`,
    ),
  ]);
});

test('one tap opens a law’s favorites together, in the law’s order', async () => {
  await openFavorites();
  await press(`一起打开，${law.shortTitle}`);
  const headings = screen.getAllByRole('heading', { name: /^第.条/ });
  expect(headings).toHaveLength(2);
  expect(headings[0]).toHaveTextContent(/^第一条/);
});
