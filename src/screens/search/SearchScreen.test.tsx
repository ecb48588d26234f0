import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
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
import { describeRealText } from '../../../testing/statutes';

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
    expect(labels(/条结果/, 'radio').slice(0, 4)).toEqual([
      '全部，11条结果',
      '民法典，3条结果',
      '个人信息保护法，0条结果',
      '劳动合同法，8条结果',
    ]);
    expect(environment.storage.dataOf('recentSearches')).toBeUndefined();
  });

  test('submitting opens an only direct hit, once, and lists several', async () => {
    await submit('消法55');
    expect(screen.getByText('55 / 63')).toBeOnTheScreen();
    await press('返回');
    await press(/^消费者权益保护法/, 'radio');
    expectHeading('条号直达 · 1');
    await press(/^全部/, 'radio');
    await submit('74');
    expectHeading('条号直达 · 4');
  });

  test('a result opens with its terms highlighted, and the search can be repeated and cleared', async () => {
    await press('劳动合同法', 'radio');
    await type('試用期　录用');
    await press(/^第三十九条/);
    expect(
      screen.getAllByTestId('highlight').map(mark => mark.props.children),
    ).toEqual(['试用期', '录用']);
    await press('返回');
    await press('清除输入');
    await press('全部', 'radio');
    await press(/^試用期/);
    expect(control(/^劳动合同法/, 'radio')).toBeChecked();
    await press('清除输入');
    await press('清空最近搜索');
    expect(labels(/^試用期/)).toEqual([]);
  });

  test('no result suggests clearing the filter', async () => {
    await press('公司法', 'radio');
    await type('离婚');
    expectHeading('未找到相关条文');
    await press('清除筛选');
    expectHeading(/^条文 · \d+/);
  });

  test('says when the filter hides the cited law, and when a law is repealed', async () => {
    await press('公司法', 'radio');
    await type('民法典1077');
    expect(screen.getByText(/筛选隐藏了《民法典》/)).toBeOnTheScreen();
    await press('清除筛选');
    expectHeading('条号直达 · 1');
    await type('婚姻法第四条');
    await press('打开民法典第一千二百六十条');
    expect(screen.getByText('1260 / 1260')).toBeOnTheScreen();
  });

  test('heading results show their path and open Contents', async () => {
    await type('一般规定');
    expectHeading('目录 · 16');
    await press(/民法典 › 第一编 总则 › 第三章 法人/);
    expect(control(/^第三章 法人/)).toBeExpanded();
  });

  test('everyday words lead to related articles that say why', async () => {
    await type('离婚冷静期');
    expectHeading(/^相关条文/);
    expect(screen.getByText(/近似匹配.*不构成法律意见/)).toBeOnTheScreen();
    expect(labels(/^第.+条，/)[0]).toMatch(
      /^第一千零七十七条.*相关说法：.*冷静期/,
    );
  });

  test('the switch reorders the articles', async () => {
    await type('试用期');
    expect(labels(/^第.+条，/)[0]).toMatch(/，民法典/);
    const before = labels(/^第.+条，/);
    await press('按相关度排序', 'switch');
    expect(control('按相关度排序', 'switch')).toBeChecked();
    const data = rowsOf('results');
    expect(before[0]).not.toContain(
      data.find(row => row.kind === 'article').article.label,
    );
  });

  test.each([
    ['a', /至少输入/],
    ['法'.repeat(501), /不能超过 500/],
    ['.*', /标点和符号/],
  ])('gives a hint instead of an empty result (%#)', async (query, hint) => {
    await type(query);
    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(screen.queryByText('未找到相关条文')).toBeNull();
  });
});
