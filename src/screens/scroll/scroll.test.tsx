import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView, StyleSheet } from 'react-native';
import {
  control,
  expectHeading,
  labels,
  launch,
  openArticle,
  press,
  rowsOf,
  settle,
  type,
} from '../../../testing/app';
import { createTestEnvironment } from '../../../testing/environment';
import { scrollEvent } from '../../../testing/scrollEvent';
import { describeRealText, library } from '../../../testing/statutes';

/** Under Jest, FlashList measures every row so. */
const ROW_HEIGHT = 100;
const CITATIONS =
  '《中华人民共和国劳动合同法》第三十九条至第四十八条、第八十七条';

const commands = jest.mocked(ScrollView.prototype.scrollTo).mock;
const crumb = () => labels(/在目录中查看$/, 'link')[0];

const shift = () =>
  StyleSheet.flatten(screen.getByTestId('anchor').props.style).top;
let sent = { command: undefined, shift: 0 };

/** Reports an offset as a phone does: so many rows past where the list was last sent, and has since been shifted to. */
async function scrollPast(rows: number) {
  const command = commands.lastCall[0];
  if (command !== sent.command) sent = { command, shift: shift() };
  const y = command.y + shift() - sent.shift + rows * ROW_HEIGHT;
  fireEvent.scroll(screen.getByTestId('scroll'), scrollEvent(y));
  await settle();
}

async function readFrom(shortTitle: string, number: number) {
  const environment = await launch();
  await openArticle(shortTitle, number);
  await press('从本条起通读');
  await settle(400);
  const writes: string[] = [];
  environment.storage.intercept = (access, keys) => {
    if (access === 'write') writes.push(...keys);
  };
  const saved = (key: string) =>
    environment.storage.dataOf(key).map(row => row.articleId);
  return { ...environment, writes, saved };
}

async function find(query: string) {
  fireEvent.changeText(screen.getByLabelText('查找字词'), query);
  await settle(500);
}

async function openTogether(query: string) {
  await press('搜索', 'tab');
  await type(query);
  await press(/^一起打开/);
}

describeRealText('通读', () => {
  test('opens at a heading, holds the whole law, and leads to the Reader and Contents', async () => {
    await launch();
    await press(/^劳动合同法/);
    await press('通读，第五章 特别规定');
    for (const name of ['第五章 特别规定', '第一节 集体合同', '第五十一条']) {
      expectHeading(name);
    }
    for (const [kind, all] of [
      ['article', library.articles],
      ['heading', library.tocNodes],
    ]) {
      expect(
        rowsOf('scroll').flatMap(row => (row.kind === kind ? row.key : [])),
      ).toEqual(
        all.flatMap(({ id, lawId }) => (lawId === 'labor-contract' ? id : [])),
      );
    }

    await press('第五十二条', 'heading');
    expect(screen.getByText('52 / 98')).toBeOnTheScreen();
    await press('返回');
    expect(screen.getByText('1 / 6')).toBeOnTheScreen();
    await press(/^第五章 特别规定，第一节 集体合同/, 'link');
    expect(control(/^第五十一条.*当前条文/)).toBeOnTheScreen();
  });

  test('saves its position and the progress when it rests, and nothing to Recent', async () => {
    const { writes, saved } = await readFrom('民法典', 144);
    for (const rows of [2, 4, 6, 8]) await scrollPast(rows);
    expect(crumb()).toContain('15条中的第10条');
    expect(writes).toEqual([]);
    await settle(400);
    expect(writes.sort()).toEqual(['progress', 'scrollPlaces']);
    expect(saved('progress')).toEqual(['civil-code-152']);
    expect(saved('scrollPlaces')).toEqual(['civil-code-152']);
  });

  test('left in mid-scroll, it saves first, so the Reader has the last word', async () => {
    const { saved } = await readFrom('民法典', 144);
    await scrollPast(1);
    await press('第一百四十七条', 'heading');
    await settle(1000);
    expect(saved('scrollPlaces')).toEqual(['civil-code-145']);
    expect(saved('progress')).toEqual(['civil-code-147']);
  });

  test('no look-up, set, 查找 or return to its tab moves the position, which outlasts a restart', async () => {
    const { storage, writes, saved } = await readFrom('民法典', 152);
    await press('查找');
    await find('离婚');
    await scrollPast(3);
    await settle(400);
    await openTogether('民法典1077-1090');
    await settle(400);
    await scrollPast(1);
    await press('返回');
    await press(/^第一千零七十七条/);
    await press('法库', 'tab');
    await scrollPast(0);
    await settle(1000);
    expect(writes).not.toContain('scrollPlaces');
    expect(saved('progress')).toEqual(['civil-code-1077']);

    screen.unmount();
    await launch(createTestEnvironment({ storage: storage.afterKill() }));
    await press(/^接着通读/);
    expect(crumb()).toContain('15条中的第10条');
  });

  test('whoever last read in it continues there, from the Library and Contents', async () => {
    const { storage } = await readFrom('民法典', 152);
    screen.unmount();
    await launch(createTestEnvironment({ storage: storage.afterKill() }));
    await press(/^继续阅读/);
    expect(crumb()).toContain('15条中的第10条');
    await press('返回');
    await press(/^民法典，/);
    await press(/^继续阅读/);
    await press('第一百五十三条', 'heading');
    await press('法库', 'tab');
    await press(/^继续阅读/);
    expect(screen.getByText('153 / 1260')).toBeOnTheScreen();
  });

  test('a scroll event from before a change of size does not move the place', async () => {
    const { writes } = await readFrom('民法典', 152);
    await press('字号');
    await press('放大字号');
    await scrollPast(-40);
    await press('关闭');
    await settle(1000);
    expect(crumb()).toContain('15条中的第10条');
    expect(writes).toEqual(['settings']);
  });

  // A redraw gives a host element new props, so their identity counts renders.
  async function redrawnBy(action: () => Promise<void>) {
    const drawn = () =>
      screen
        .getAllByText(/^(第.+条|\d+ \/ \d+|民法典|查找)$/)
        .map(text => text.props)
        .filter(({ role }) => role !== 'link');
    const before = new Set(drawn());
    await action();
    return drawn().flatMap(props => (before.has(props) ? [] : props.children));
  }

  test('scrolling redraws only the breadcrumb and the entering row', async () => {
    await readFrom('民法典', 600);
    for (const rows of [1, 2, 3, 4]) await scrollPast(rows);
    expect(
      await redrawnBy(async () => {
        await scrollPast(5);
        await settle(1000);
      }),
    ).toEqual(['11 / 53', expect.stringMatching(/^第六百二十.?条$/)]);
  });
});

describeRealText('查找', () => {
  const occurrences = (word: string, first = 1, last = 98) =>
    library.articles
      .filter(
        ({ lawId, number }) =>
          lawId === 'labor-contract' && number >= first && number <= last,
      )
      .reduce(
        (sum, { caption, text }) =>
          sum + `${caption} ${text}`.split(word).length - 1,
        0,
      );

  test('counts in the law or the chapter, starts from the place and goes round', async () => {
    const { platform } = await readFrom('劳动合同法', 36);
    await press('查找');
    await find(' 試用期 ');
    const [nth, total] = [
      occurrences('试用期', 1, 35) + 1,
      occurrences('试用期'),
    ];
    expectHeading(`${nth} / ${total} 处`);
    expect(platform.announced.pop()).toBe(
      `第${nth}处，共${total}处，第三十七条`,
    );
    expect(screen.getByTestId('currentMatch')).toHaveTextContent('试用期');

    await press('本章');
    expectHeading('1 / 2 处');
    await press('上一处');
    expectHeading('2 / 2 处');
    expect(crumb()).toContain('15条中的第4条');
    await press('下一处');
    expectHeading('1 / 2 处');

    await find('(.*宇宙');
    expectHeading('未找到');
    expect(control('下一处')).toBeDisabled();
  });

  test('finds and marks captions and labels, and a marked label opens the Reader', async () => {
    await readFrom('民法典', 144);
    await press('查找');
    for (const words of ['撤销权的消灭', '表见代理', '第一百七十二条']) {
      await find(words);
      await scrollPast(0);
      expectHeading(/^1 \/ \d 处$/);
      expect(screen.getByTestId('currentMatch')).toHaveTextContent(words);
    }
    await press('第一百七十二条', 'heading');
    expect(screen.getByText('172 / 1260')).toBeOnTheScreen();
  });

  test('closing it returns to where it was opened, and reading goes on from there', async () => {
    const { saved } = await readFrom('民法典', 152);
    await press('查找');
    await find('离婚登记');
    expect(crumb()).toContain('离婚');
    await press('关闭查找');
    expect(crumb()).toContain('15条中的第10条');
    await settle(400);
    await scrollPast(1);
    await settle(400);
    expect(saved('scrollPlaces')).toEqual(['civil-code-153']);
  });

  test('closing it after scrolling by hand stays put', async () => {
    const { saved } = await readFrom('民法典', 152);
    await press('查找');
    await find('1077');
    expect(screen.getByTestId('currentMatch')).toHaveTextContent(
      '第一千零七十七条',
    );
    await scrollPast(1);
    await press('关闭查找');
    await settle(400);
    expect(crumb()).toContain('离婚');
    expect(saved('scrollPlaces')).toEqual(['civil-code-1078']);
  });

  test('本章 is the chapter being read, not that of the first match', async () => {
    await readFrom('民法典', 155);
    await press('查找');
    await find('日内');
    await press('本章');
    expectHeading('1 / 2 处');
    expect(control('本章，第六章 民事法律行为')).toHaveTextContent(/^第六章/);
    expect(crumb()).toContain('15条中的第3条');
    await press('下一处');
    expect(crumb()).toContain('15条中的第10条');
  });

  test('finds a figure as the law spells it, and says so', async () => {
    await readFrom('劳动合同法', 36);
    await press('查找');
    await find('3天');
    expectHeading('1 / 1 处');
    expect(screen.getByTestId('currentMatch')).toHaveTextContent('三日');
    expect(screen.getByText('已按“三日”搜索')).toBeOnTheScreen();
  });

  test('steps through every stated period of the law or the chapter', async () => {
    const { platform } = await readFrom('民法典', 395);
    const where = async (action: string) => {
      await press(action);
      await settle(500);
      return platform.announced.pop();
    };
    await press('查找');
    expect(await where('所有期限')).toMatch(/第四百一十六条$/);
    expect(await where('下一处')).toMatch(/第四百二十三条$/);
    expect(await where('下一处')).toMatch(/第四百五十三条$/);
    expect(await where('本章')).toBe('第1处，共2处，第四百一十六条');
    await press('所有期限');
    expectHeading('查找');
  });

  test("Android's Back closes it and stays in the scroll", async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await readFrom('劳动合同法', 36);
    await press('查找');
    act(() => expect(listening.mock.lastCall[1]()).toBe(true));
    expect(control('查找')).toBeOnTheScreen();
  });
});

describeRealText('several articles', () => {
  test('go from a query to the share sheet in two taps', async () => {
    const { platform } = await launch();
    await openTogether('劳动合同法39-48、87');
    await press('分享 11 条');
    expect(platform.shared).toHaveLength(1);
    expect(platform.shared[0].match(/^《/gm)).toHaveLength(11);
    expect(platform.shared[0].match(/离线快照/g)).toHaveLength(1);

    expect(screen.queryByTestId('marked-part')).toBeNull();

    await press('选择');
    await press('复制');
    await press('仅出处');
    await press('复制');
    expect(platform.copied).toEqual([platform.shared[0], CITATIONS]);
    await press('退出选择');
    expect(control('收藏，第三十九条')).toBeOnTheScreen();
  });

  test('keep the parts that the query cited, and more can be picked', async () => {
    const { platform } = await launch();
    await openTogether('民法典第563条第1款第4项、第585条第2款');
    expect(screen.getAllByTestId('marked-part')).toHaveLength(2);
    await press('选择');
    await press('仅出处');
    await press('复制');
    await press(/^第三款，/);
    await press(/^第一款第四项，/);
    expectHeading('已选 1 条');
    await press('复制');
    expect(platform.copied).toEqual([
      '《中华人民共和国民法典》第五百六十三条第一款第四项、第五百八十五条第二款',
      '《中华人民共和国民法典》第五百八十五条第二款、第三款',
    ]);
  });

  test('are picked in the scroll, and favorited in one write or not at all', async () => {
    const { storage, writes, saved } = await readFrom('劳动合同法', 36);
    await press('选择');
    expect(control('分享')).toBeDisabled();
    for (const number of ['八', '七', '六', '七'])
      await press(`选择，第三十${number}条`);
    expectHeading('已选 2 条');
    expect(control('选择，第三十六条')).toBeSelected();

    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    storage.failNextWrite();
    await press('收藏所选条文');
    expect(screen.getByText('保存失败，未能收藏')).toBeOnTheScreen();
    writes.length = 0;
    await press('收藏所选条文');
    expect(writes).toEqual(['favorites']);
    expect(saved('favorites')).toEqual([
      'labor-contract-36',
      'labor-contract-38',
    ]);
  });

  test('too many for the share sheet get the limit and an offer of citations', async () => {
    const { platform } = await launch();
    await openTogether('民法典1-1260');
    await press('分享 1260 条');
    expect(screen.getByText(/最多能分享 50000 字/)).toBeOnTheScreen();
    expect(control('分享')).toBeDisabled();
    await press('仅出处');
    await press('分享');
    expect(platform.shared).toEqual([
      '《中华人民共和国民法典》第一条至第一千二百六十条',
    ]);
  });

  test('stay chosen through the breadcrumb, 查找 and Back, and choosing moves no place', async () => {
    const { saved } = await readFrom('劳动合同法', 36);
    await press('选择');
    await press('选择，第三十七条');
    await scrollPast(3);
    await settle(400);
    expect(saved('scrollPlaces')).toEqual(['labor-contract-36']);

    await press('查找');
    await find('经济补偿');
    await press('关闭查找');
    await press(/在目录中查看$/, 'link');
    await press('返回');
    expectHeading('已选 1 条');

    await press(/在目录中查看$/, 'link');
    await press('通读，第四章 劳动合同的解除和终止');
    await press('选择，第三十八条');
    expectHeading('已选 2 条');
    await press('退出选择');
    await press('选择');
    expectHeading('已选 0 条');
  });

  test('of a set stay chosen when it is left and opened again', async () => {
    await launch();
    await openTogether('劳动合同法39-41');
    await press('选择');
    await press('选择，第四十条');
    await press('搜索', 'tab');
    await press(/^一起打开/);
    expectHeading('已选 2 条');
  });
});
