import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import {
  expectHeading,
  labels,
  launch,
  openArticle,
  press,
  settle,
  start,
} from '../../../testing/app';
import { bundleOf, createTestEnvironment } from '../../../testing/environment';
import { library, statutes } from '../../../testing/statutes';
import { muteLog } from '../../../testing/storeHarness';

const law = library.laws[0];
const second = library.articleByNumber(law.id, 2)!;
const forever = () => new Promise<never>(() => {});
const logged = muteLog();
const openedBy = (url: string) =>
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

test('the disclaimer needs its button at first, and a link still leads to its article', async () => {
  openedBy(`lawreader://articles/${second.id}`);
  await start();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(labels('关闭')).toEqual([]);
  expect(
    screen.getByText(/非官方工具，不隶属于任何国家机关，不提供法律意见/),
  ).toBeOnTheScreen();
  await press('我已了解');
  expectHeading(second.label);

  await press('法库', 'tab');
  await press('免责声明');
  await press('关闭');
  expect(labels('我已了解')).toEqual([]);
});

test.each([
  'articles/__proto__',
  `articles/${law.id}-0`,
  'laws/constructor/about',
  'nowhere',
])('the link %s is not found, with a way back', async path => {
  openedBy(`lawreader://${path}`);
  await launch();
  expectHeading('未找到该页面');
  await press('返回法库');
  expectHeading('法库');
});

test('a failed load shows the error screen, writes nothing, and can be retried', async () => {
  const environment = createTestEnvironment();
  environment.storage.failNextWrite();
  await start(environment);
  expectHeading('法条载入失败');
  expect(environment.storage.values.size).toBe(0);
  await press('重试');
  await press('我已了解');
  expectHeading('法库');
});

test.each([
  ['database or disk is full (code 13 SQLITE_FULL)', /空间不足/],
  ['file is not a database', /无法读写本机存储/],
])(
  '"%s" is named, logged and detailed, and 仅阅读 opens the laws',
  async (words, cause) => {
    const environment = createTestEnvironment();
    const error = new Error(words);
    environment.storage.intercept = () => Promise.reject(error);
    await start(environment);
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(logged).toHaveBeenCalledWith(expect.any(String), error);
    await press('详情');
    expect(screen.getByText(`Error: ${words}`)).toBeOnTheScreen();

    await press('仅阅读');
    await press('我已了解');
    await openArticle(law.shortTitle, 2);
    expectHeading(second.label);
    expect(screen.getByText(/都不会保存/)).toBeOnTheScreen();
    expect(screen.queryByTestId('toast')).toBeNull();
  },
);

test('仅阅读 does not call records that it cannot read empty', async () => {
  const { storage } = await launch();
  await openArticle(law.shortTitle, 2);
  await press('收藏');
  screen.unmount();
  storage.intercept = () => Promise.reject(new Error('I/O'));
  await start(createTestEnvironment({ storage }));
  await press('仅阅读');
  await press('我已了解');
  await press('收藏', 'tab');
  expectHeading('无法读取收藏');
  await press('最近', 'tab');
  expectHeading('无法读取阅读记录');
});

test('a bundle that fails is named, and 仅阅读, which needs it, is not offered', async () => {
  const load = () => Promise.reject(new Error('404'));
  await start(createTestEnvironment({ bundle: { contentVersion: '1', load } }));
  await press('详情');
  expect(screen.getByText(/未能读取法条文件/)).toBeOnTheScreen();
  expect(screen.getByText(/Error: 404/)).toBeOnTheScreen();
  expect(labels('仅阅读')).toEqual([]);
});

test('a slow load says so after 5 s, and goes on', async () => {
  const environment = createTestEnvironment();
  const release = environment.storage.delayNextWrite();
  await start(environment);
  await settle(5000);
  expectHeading('法条仍在载入');
  release();
  await settle();
  await press('我已了解');
  expectHeading('法库');
});

test('仅阅读 opens the laws while storage hangs', async () => {
  const environment = createTestEnvironment();
  environment.storage.intercept = forever;
  await start(environment);
  await settle(5000);
  await press('仅阅读');
  await settle(3000);
  await press('我已了解');
  expectHeading('法库');
});

test('a renumbering is told in a sheet, which closes even when that cannot be saved', async () => {
  const { storage } = await launch();
  await openArticle(law.shortTitle, 2);
  const [first, , ...others] = statutes.articles;
  const articles = [
    { ...first, text: second.text },
    { ...second, text: first.text },
    ...others,
  ];
  const meta = { ...statutes.meta, contentVersion: 'next' };
  const bundle = bundleOf({ ...statutes, meta, articles });
  screen.unmount();
  await start(createTestEnvironment({ storage, bundle }));
  expect(
    screen.getByText(`${law.shortTitle}原第2条，现为第1条。`),
  ).toBeOnTheScreen();
  storage.failNextWrite();
  await press('知道了');
  expect(labels(/^知道了|^继续阅读/)).toEqual([
    expect.stringContaining('第一条'),
  ]);
});

test('Safari users are told once to add the app to the Home Screen', async () => {
  const environment = createTestEnvironment();
  environment.platform.clearsIdleSites = true;
  await launch(environment);
  expect(screen.getByText(/添加到主屏幕/)).toBeOnTheScreen();
  await press('关闭建议');
  expect(screen.queryByText(/添加到主屏幕/)).toBeNull();
  screen.unmount();
  await launch(environment);
  expect(screen.queryByText(/添加到主屏幕/)).toBeNull();
});

test('a render error shows its cause and a way back', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const laws = statutes.laws.map(each => ({ ...each, history: null as never }));
  await launch(
    createTestEnvironment({ bundle: bundleOf({ ...statutes, laws }) }),
  );
  await press(new RegExp(`^${law.shortTitle}`));
  await press('关于此版本');
  expectHeading('页面出错了');
  await press('详情');
  expect(screen.getByText(/^TypeError/)).toBeOnTheScreen();
  await press('返回法库');
  expectHeading('法库');
  reactLog.mockRestore();
});

test.each([true, false])(
  'the sample banner follows the content (%s)',
  async isSample => {
    await launch(
      createTestEnvironment({
        bundle: bundleOf({ ...statutes, meta: { ...statutes.meta, isSample } }),
      }),
    );
    await openArticle(law.shortTitle, 2);
    expect(screen.queryAllByText(/不是真实法律/)).toHaveLength(
      isSample ? 1 : 0,
    );
  },
);

test.each([
  [false, 0],
  [true, 1],
])(
  'undo lasts 4 s, or waits for a screen reader (%s)',
  async (screenReaderOn, left) => {
    const { platform } = await launch();
    platform.screenReaderOn = screenReaderOn;
    await openArticle(law.shortTitle, 2);
    await press('收藏');
    await press('收藏', 'tab');
    await press(/^取消收藏，/);
    await settle(3800);
    expect(labels('撤销')).toHaveLength(1);
    await settle(300);
    expect(labels('撤销')).toHaveLength(left);
  },
);

test('a second removal gets its own 4 s, and undo brings both back', async () => {
  await launch();
  await openArticle(law.shortTitle, 1);
  for (const name of ['收藏', '下一条', '收藏']) await press(name);
  await press('收藏', 'tab');
  for (const name of [/^取消收藏.*第一条/, /^取消收藏.*第二条/]) {
    await press(name);
    await settle(3800);
  }
  expect(screen.getByTestId('toast')).toHaveTextContent(/已取消收藏 2 条/);
  await press('撤销');
  expect(labels(/^取消收藏，/)).toHaveLength(2);
});

test('a star in the Reader and in 通读 offers undo', async () => {
  const { storage } = await launch();
  await openArticle(law.shortTitle, 2);
  await press('收藏');
  const before = storage.dataOf('favorites');
  for (const next of ['从本条起通读', '返回']) {
    await press(/^取消收藏/);
    await press('撤销');
    expect(storage.dataOf('favorites')).toEqual(before);
    await press(next);
  }
});

test('a toast waits under a sheet, and a change of screen neither repeats nor prolongs it', async () => {
  const { platform } = await launch();
  await openArticle(law.shortTitle, 2);
  for (const name of ['收藏', '取消收藏', '字号']) await press(name);
  await settle(10000);
  await press('关闭');
  await settle(3500);
  await press('返回');
  expect(labels('撤销')).toHaveLength(1);
  await settle(600);
  expect(labels('撤销')).toEqual([]);
  expect(platform.announced.filter(it => it.endsWith('撤销'))).toHaveLength(1);
});

test('clearing the history asks first, and keeps progress', async () => {
  await launch();
  await openArticle(law.shortTitle, 2);
  await press('最近', 'tab');
  await press('清空阅读记录');
  await press('取消');
  expect(labels(/^第二条/)).toHaveLength(1);
  await press('清空阅读记录');
  fireEvent.press(screen.getByLabelText('清空'));
  await settle();
  expectHeading('暂无阅读记录');
  await press('去法库');
  expect(labels(/^继续阅读.*第二条/)).toHaveLength(1);
});

test('the source link opens after a confirmation, and says when it cannot', async () => {
  const { platform } = await launch();
  await press(new RegExp(`^${law.shortTitle}`));
  await press('关于此版本');
  await press(/^来源链接/, 'link');
  expect(platform.opened).toEqual([]);
  await press('打开');
  expect(platform.opened).toEqual([law.sourceUrl]);

  platform.rejects = true;
  await press(/^来源链接/, 'link');
  await press('打开');
  expect(screen.getByTestId('toast')).toHaveTextContent('无法打开链接');
});

test('opening an article redraws no screen that does not show it', async () => {
  await launch();
  await openArticle(law.shortTitle, 1);
  for (const tab of ['搜索', '收藏', '最近', '法库']) await press(tab, 'tab');
  // A redraw gives a host element new props, so their identity counts renders.
  const headingProps = () =>
    screen
      .getAllByRole('heading', { includeHiddenElements: true })
      .map(heading => heading.props);
  const before = headingProps();
  await press('下一条');
  const redrawn = headingProps().filter(props => !before.includes(props));
  expect(before.length).toBeGreaterThanOrEqual(6);
  expect(
    redrawn.map(props => props.children).filter(title => title !== '一起看'),
  ).toEqual([second.label]);
});

describe('a stored article with a changed word', () => {
  const other = library.laws[1];
  const article = library.articleByNumber(other.id, 2)!;
  const key = `statutes/law/${other.id}`;
  const words = article.text.slice(0, 8);

  /** After a reading of `second`, so that the Library shows an article too. */
  async function damaged() {
    const { storage } = await launch();
    await openArticle(law.shortTitle, 2);
    screen.unmount();
    const raw = storage.values.get(key)!;
    storage.values.set(key, raw.replaceAll(words, `${words.slice(0, -1)}囧`));
    const load = jest.fn(async () => statutes);
    const bundle = { ...bundleOf(statutes), load };
    return {
      raw,
      load,
      environment: createTestEnvironment({ storage, bundle }),
    };
  }

  test('is not looked at by a launch, and is replaced before it is shown', async () => {
    const { raw, load, environment } = await damaged();
    await start(environment);
    expect(labels(/^继续阅读/)).toHaveLength(1);
    expect(load).not.toHaveBeenCalled();

    await openArticle(other.shortTitle, 2);
    expect(environment.storage.values.get(key)).toBe(raw);
    await openArticle(other.shortTitle, 2);
    expect(screen.getAllByText(new RegExp(words))).not.toEqual([]);
    expect(load).toHaveBeenCalledTimes(1);
  });

  test('that cannot be replaced shows the error screen, and 仅阅读 has the right text', async () => {
    const { environment } = await damaged();
    await start(environment);
    environment.storage.intercept = access => {
      if (access === 'write') throw new Error('I/O');
    };
    await openArticle(other.shortTitle, 2);
    await press('重试');
    expectHeading('法条载入失败');
    await press('仅阅读');
    await openArticle(other.shortTitle, 2);
    expect(screen.getAllByText(new RegExp(words))).not.toEqual([]);
  });
});
