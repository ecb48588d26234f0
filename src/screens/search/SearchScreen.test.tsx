import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import {
  control,
  expectExpanded,
  expectHeading,
  labels,
  launch,
  press,
  rowsOf,
  settle,
  submit,
  type,
} from '../../../testing/app';
import type { TestEnvironment } from '../../../testing/environment';
import { search } from '../../../testing/search';
import { describeRealText } from '../../../testing/statutes';
import { ui } from '../../utils/wording/ui';
import { countOf } from './resultRows';

const chip = (name: RegExp) =>
  within(screen.getByLabelText('按法律筛选')).getByRole('button', { name });

describeRealText('the Search screen', () => {
  let environment: TestEnvironment;
  beforeEach(async () => {
    environment = await launch();
    await press('搜索', 'tab');
  });

  test('waits 250 ms after the last key, and remembers nothing while typing', async () => {
    const field = screen.getByLabelText('搜索法条');
    fireEvent.changeText(field, '试用');
    await settle(200);
    fireEvent.changeText(field, '试用期');
    await settle(249);
    expect(screen.queryByTestId('results')).toBeNull();
    await settle(1);
    expectHeading('条文 · 11');
    expect(labels(/条结果/).slice(0, 4)).toEqual([
      '全部，11条结果',
      '民法典，3条结果',
      '个人信息保护法，0条结果',
      '劳动合同法，8条结果',
    ]);
    expect(environment.storage.dataOf('recentSearches')).toBeUndefined();
  });

  // A redraw gives a host element new props.
  test('a key redraws no suggestion while its search waits', async () => {
    const drawn = () =>
      within(screen.getByTestId('suggestions'))
        .getAllByRole('button')
        .map(control => control.props);
    const before = new Set(drawn());
    fireEvent.changeText(screen.getByLabelText('搜索法条'), '试');
    await settle(200);
    expect(drawn().filter(props => !before.has(props)).length).toBe(0);
  });

  test('submitting opens an only direct hit, once, and lists several', async () => {
    await submit('消法55');
    expect(screen.getByText('55 / 63')).toBeOnTheScreen();
    await press('返回');
    await press(/^消费者权益保护法，/);
    expectHeading('条号直达 · 1');
    await press(/^全部，/);
    await submit('74');
    expectHeading('条号直达 · 4');
  });

  test('a result opens with its terms highlighted, and the search can be repeated and cleared', async () => {
    await press('劳动合同法');
    await type('試用期　录用');
    await press(/^第三十九条/);
    expect(
      screen.getAllByTestId('highlight').map(mark => mark.props.children),
    ).toEqual(['试用期', '录用']);
    await press('返回');
    await press('清除输入');
    await press('全部');
    await press(/^試用期/);
    expect(chip(/^劳动合同法/)).toBeSelected();
    await press('清除输入');
    await press('清空最近搜索');
    expect(labels(/^試用期/)).toEqual([]);
  });

  test('no result suggests clearing the filter', async () => {
    await press('公司法');
    await type('离婚');
    expectHeading('未找到相关条文');
    await press('清除筛选');
    expectHeading(/^条文 · \d+/);
  });

  test('says when the filter hides the cited law, and when a law is repealed', async () => {
    await press('公司法');
    await type('民法典1077');
    expect(screen.getByText(/筛选隐藏了《民法典》/)).toBeOnTheScreen();
    await press('清除筛选');
    expectHeading('条号直达 · 1');
    await type('婚姻法');
    await press('打开民法典第一千二百六十条');
    expect(screen.getByText('1260 / 1260')).toBeOnTheScreen();
  });

  test('heading results show their path and open Contents', async () => {
    await type('一般规定');
    expectHeading('目录 · 16');
    await press(/民法典 › 第一编 总则 › 第三章 法人/);
    expectExpanded(/^第三章 法人/);
  });

  test("a question's topic heads its rows, which open together", async () => {
    await type('老板突然说不要我了，干了三年，要不要提前通知');
    expectHeading('专题 · 被辞退');
    expect(screen.getByText('近似匹配，不构成法律意见。')).toBeOnTheScreen();
    expect(environment.platform.announced.at(-1)).toContain('被辞退');
    const [label] = labels(/^第.+条，/)[0].split('，');
    await press('一起打开');
    expectHeading(new RegExp(`^${label}`));
  });

  test('less likely rows wait behind 更多, anew for each query', async () => {
    const count = () => rowsOf('results').filter(row => row.article).length;
    await type('房东不退押金');
    const likely = count();
    await press('更多可能相关的条文');
    expect(count()).toBeGreaterThan(likely);
    await type('房东不退押金怎么办');
    expect(count()).toBe(likely);
  });

  test('with nothing likely it says so, and offers the nearest topics', async () => {
    await type('女员工生孩子能休几个月');
    expectHeading('未找到相关条文');
    expect(screen.queryByText(/换个说法/)).toBeNull();
    expect(labels(/^第.+条，/)).toEqual([]);
    await press('专题 · 产假与生育待遇，未收录');
    expect(screen.getByLabelText('搜索法条')).toHaveDisplayValue(
      '产假与生育待遇',
    );
  });

  test('the empty tab leads to a topic without typing', async () => {
    await press('借贷与担保');
    await press('专题 · 借钱不还');
    expectHeading('专题 · 借钱不还');
    expect(labels(/^第.+条，/)).toHaveLength(5);
  });

  test('a match that stands above keeps its place as one line', async () => {
    await press('劳动合同法');
    await type('试用期');
    expect(labels(/^第十九条，/)).toHaveLength(1);
    expect(screen.getByText('劳动合同法第十九条已列在上方')).toBeOnTheScreen();
  });

  test('the switch reorders the articles and nothing above them', async () => {
    const listed = () =>
      rowsOf('results').map(row => row.article?.id ?? row.title);
    await type('试用期');
    const before = listed();
    const start = before.indexOf('条文 · 11') + 1;
    expect(before[0]).toBe('试用期');
    expect(before[start]).toMatch(/^civil-code/);
    await press('按相关度排序', 'switch');
    expect(control('按相关度排序', 'switch')).toBeChecked();
    expect(listed().slice(0, start)).toEqual(before.slice(0, start));
    expect(listed()[start]).toMatch(/^labor-contract/);
  });

  test.each([
    ['民法典第577条、民事诉讼法第64条', /未收录《民事诉讼法》/],
    ['公司法第71条', /如果引自2024年7月1日以前/],
    ['mfd1077', /已按“民法典1077”搜索/],
  ])(
    'the search key leaves %s on screen, with what is said of it',
    async (query, remark) => {
      await submit(query);
      expectHeading('条号直达 · 1');
      expect(screen.getByText(remark)).toBeOnTheScreen();
      expect(screen.getByLabelText('搜索法条')).toHaveDisplayValue(query);
    },
  );

  test('an earlier law leads to today’s article and to the comparison', async () => {
    await submit('合同法第107条');
    expect(labels(/^条号直达/, 'heading')).toEqual([]);
    expect(labels(/^第.+条，/)).toEqual([
      expect.stringMatching(/^第五百七十七条/),
    ]);
    expect(screen.getAllByText(/仍可能适用当时的法律/)).toHaveLength(1);
    await press(/^对照新旧条文/);
    expectHeading('新旧对照');
  });

  test('in an old judgment, a hit whose number has moved says so, and its card comes first', async () => {
    await type('依照合同法第107条、劳动合同法第39条、公司法第71条');
    expect(labels(/以前的材料指的是旧条文/)).toEqual([
      expect.stringMatching(/^第七十一条/),
    ]);
    expect(labels(/^对照新旧条文/)[0]).toContain('《公司法》');
  });

  test('a search with a phone number is not stored', async () => {
    await submit('13800000000 民法典第1079条');
    expect(screen.getByText('1079 / 1260')).toBeOnTheScreen();
    expect(environment.storage.dataOf('recentSearches')).toBeUndefined();
  });

  test('names the law that governs, above every row, and announces it', async () => {
    await type('加班费怎么算');
    expect(rowsOf('results')[0].title).toMatch(/^这个问题还涉及《劳动法》/);
    expect(screen.getByText(/本应用未收录/)).toBeOnTheScreen();
    expect(labels(/^第三十一条，.*劳动合同法/)).toHaveLength(1);
    expect(environment.platform.announced.at(-1)).toContain('《劳动法》');
  });

  test('offers a look-alike word as another search', async () => {
    await type('订金');
    expect(screen.queryByText(/已按/)).toBeNull();
    expect(screen.getByText(/含义不同/)).toBeOnTheScreen();
    await press('搜索“定金”');
    expectHeading(/^条文 · /);
  });

  test('several direct hits become favorites in one tap', async () => {
    await type('劳动合同法39-48、87');
    await press('全部收藏');
    expect(environment.storage.dataOf('favorites')).toHaveLength(11);
  });

  test('a key redraws no row', async () => {
    const rows = () => screen.getAllByRole('button', { name: /^第.+条，/ });
    await type('三十日');
    const first = rows();
    const drawn = first.map(row => row.props);
    expect(first.length).toBeLessThan(12);
    fireEvent.changeText(screen.getByLabelText('搜索法条'), '三十');
    expect(rows().filter(row => !drawn.includes(row.props))).toHaveLength(0);
  });

  test('on iOS the app shrinks above the keyboard, and no list takes insets for it', async () => {
    const shell = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    fireEvent(shell, 'layout', { persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 544 },
    });
    await type('合同');
    expect(shell.children[0]).toHaveStyle({ paddingBottom: 300 });
    expect(
      screen.UNSAFE_queryAllByProps({
        automaticallyAdjustKeyboardInsets: true,
      }),
    ).toEqual([]);
  });

  test('a number that no law has does not advise clearing the filter', async () => {
    await press('民法典');
    await type('1261');
    expect(screen.getByText('该法律无此条')).toBeOnTheScreen();
    expect(screen.queryByText(/清除筛选/)).toBeNull();
  });

  test('a chip does not say 0 for a law that has rows', async () => {
    await type('怀孕');
    expect(chip(/^劳动合同法/)).toHaveTextContent('劳动合同法');
    fireEvent.press(chip(/^劳动合同法/));
    await settle();
    expect(labels(/^第四十二条/)).toHaveLength(1);
  });

  test('examples stay beside recent searches, where each filter counts apart', async () => {
    await submit('试用期');
    await press(/^民法典，/);
    await submit('试用期');
    await press('清除输入');
    expect(labels(/试用期/)).toEqual([
      '试用期，民法典',
      '试用期',
      '搜索“试用期”，关键词',
    ]);
    await press(/^搜索“试用期”/);
    expect(control(/^全部，/)).toBeSelected();
    expectHeading(/^条文 · /);
  });

  test.each([
    ['a', /至少输入/],
    ['法'.repeat(50_001), /不能超过 50000/],
    ['.*', /标点和符号/],
  ])('gives a hint instead of an empty result (%#)', async (query, hint) => {
    await type(query);
    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(screen.queryByText('未找到相关条文')).toBeNull();
  });
});

describeRealText('the empty tab', () => {
  test.each(ui.search.examples.map(([query]) => query))(
    'offers %s, which our laws answer',
    query => {
      const result = search(query);
      expect(countOf(result)).toBeGreaterThan(0);
      expect(result.notices).toEqual([]);
    },
  );
});
