import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  expectExpanded,
  expectHeading,
  jumpTo,
  labels,
  launch,
  openArticle,
  press,
  settle,
} from '../../../testing/app';
import { describeRealText, library } from '../../../testing/statutes';

describeRealText('the Reader', () => {
  test('twenty presses before any redraw move twenty articles, and one Back leaves', async () => {
    const { platform } = await launch();
    await openArticle('劳动合同法', 1);
    expect(control('上一条')).toBeDisabled();
    const next = control('下一条');
    act(() => {
      for (let count = 0; count < 20; count++) fireEvent.press(next);
    });
    await settle();
    expect(screen.getByText('21 / 98')).toBeOnTheScreen();
    await settle(100);
    expect(platform.announced.pop()).toBe(
      '劳动合同法，第二章 劳动合同的订立，第二十一条',
    );
    await press('返回');
    expect(control('继续阅读 第二十一条')).toBeOnTheScreen();
  });

  test('a turn redraws twenty views at most, and no navigator, pager, scroller or unchanged control', async () => {
    await launch();
    await openArticle('民法典', 403);
    const all = () => screen.UNSAFE_root.findAll(() => true);
    const before = new Set(all().map(node => node.props));
    await press('下一条');
    await settle(1000);
    const redrawn = all().filter(node => !before.has(node.props));
    const views = redrawn
      .map(node => node.type)
      .filter(type => typeof type === 'string');
    expect(new Set(views)).toEqual(new Set(['View', 'Text']));
    expect(views.length).toBeLessThanOrEqual(20);
    expect(
      redrawn.filter(({ props }) => props.navigation || props.gesture),
    ).toHaveLength(0);
    const controls = redrawn.map(({ props }) => props.label);
    expect(controls).not.toContain('收藏');
    expect(controls).not.toContain('从本条起通读');
  });

  test('showing a tab again opens nothing', async () => {
    const { storage } = await launch();
    await openArticle('公司法', 5);
    await press('最近', 'tab');
    await press(/^第五条/);
    for (let turn = 0; turn < 15; turn++) await press('下一条');
    await press('法库', 'tab');
    expectHeading('第五条');
    expect(storage.dataOf('progress')[0].articleId).toBe('company-20');

    await press('最近', 'tab');
    await press('返回');
    await press(/^清空/);
    fireEvent.press(screen.getByLabelText('清空'));
    await settle();
    await press('法库', 'tab');
    expect(storage.dataOf('recentReads')).toEqual([]);
    await press('下一条');
    expect(storage.dataOf('recentReads')).toMatchObject([
      { articleId: 'company-6' },
    ]);
  });

  test('a Reader under 通读 records nothing', async () => {
    const { storage } = await launch();
    await openArticle('民法典', 2);
    await press('从本条起通读');
    await press('第三条', 'heading');
    await press('返回');
    expectHeading('第二条');
    expect(storage.dataOf('recentReads')[0].articleId).toBe('civil-code-3');
  });

  test('shows the version and the caption, and shares no caption', async () => {
    const { platform } = await launch();
    await openArticle('民法典', 172);
    expect(screen.getByText(/^民法典（2020年通过）/)).toBeOnTheScreen();
    expect(screen.getByText('表见代理')).toBeOnTheScreen();
    await press('分享');
    expect(platform.shared).toEqual([expect.not.stringContaining('表见代理')]);
  });

  test('a defined term previews its defining words', async () => {
    await launch();
    await openArticle('公司法', 180);
    await press('高级管理人员', 'link');
    expectHeading('“高级管理人员”的含义');
    expect(
      screen.getByLabelText(/^所引部分：高级管理人员，是指/),
    ).toBeOnTheScreen();
    await press('打开第二百六十五条');
    expect(screen.getByTestId('marked-part')).toHaveTextContent(/^（一）/);
  });

  test('a definition from another law names that law', async () => {
    await launch();
    await openArticle('公司法', 182);
    await press('近亲属', 'link');
    expectHeading('民法典第一千零四十五条');
  });

  test('a term that its own article defines offers nothing to open', async () => {
    await launch();
    await openArticle('劳动合同法', 47);
    await press('月工资', 'link');
    expect(screen.getByTestId('marked-part')).toHaveTextContent(/^本条所称/);
    expect(labels(/^打开/)).toEqual([]);
  });

  test('a link marks every item that it cites', async () => {
    await launch();
    await openArticle('民法典', 402);
    await press(/^第三百九十五条/, 'link');
    const marked = screen.getAllByTestId('marked-part');
    expect(marked).toHaveLength(4);
    expect(marked[3]).toHaveTextContent(/^（五）/);
  });

  test('Aa steps the statute text between its limits, and is remembered', async () => {
    const environment = await launch();
    await openArticle('民法典', 3);
    await press('字号');
    await press('缩小字号');
    expect(control('缩小字号')).toBeDisabled();
    for (let step = 0; step < 5; step++) await press('放大字号');
    expect(control('放大字号')).toBeDisabled();
    screen.unmount();
    await launch(environment);
    await press(/^继续阅读/);
    expect(screen.getByTestId('part')).toHaveStyle({ fontSize: 31.5 });
  });

  test('a link previews the cited item without moving progress, and opens it', async () => {
    const { storage } = await launch();
    const progress = () => storage.dataOf('progress')[0].articleId;
    await openArticle('劳动合同法', 39);
    await press('第二十六条第一款第一项', 'link');
    expect(screen.getByTestId('marked-part')).toHaveTextContent(
      /^（一）以欺诈/,
    );
    expect(progress()).toBe('labor-contract-39');

    await press('打开第二十六条');
    expect(screen.getByTestId('marked-part')).toHaveTextContent(
      /^（一）以欺诈/,
    );
    expect(progress()).toBe('labor-contract-26');
    await press('返回');
    expectHeading('第三十九条');
    expect(progress()).toBe('labor-contract-39');
  });

  test('a range previews every article in it', async () => {
    await launch();
    await openArticle('民法典', 617);
    await press(/至第五百八十四条/, 'link');
    expect(labels(/^打开/)).toEqual([
      '打开第五百八十二条',
      '打开第五百八十三条',
      '打开第五百八十四条',
    ]);
  });

  test('lists its companions, with the rest behind a tap, and marks citing words', async () => {
    await launch();
    await openArticle('劳动合同法', 47);
    const rows = () => labels(/^第\d+条，/);
    expect(rows()).toHaveLength(5);
    expect(rows()[0]).toBe('第46条，经济补偿的情形');
    await press(/^更多/);
    expect(rows().length).toBeGreaterThan(5);
    await press(/^第87条.*引用本条$/);
    expect(screen.getByTestId('citing')).toHaveTextContent('第四十七条');
    await press('关闭');
    await press('上一条');
    expect(rows()).toHaveLength(5);
  });

  test('a topic opens as a set under its title', async () => {
    await launch();
    await openArticle('劳动合同法', 83);
    await press('专题：试用期');
    expectHeading('试用期');
    expectHeading('第十九条');
  });

  test('borrowed provisions are previewed under their law, or opened together when many', async () => {
    await launch();
    await openArticle('民法典', 71);
    await press('公司法律', 'link');
    expectHeading('公司法第二百三十二条');
    await press('关闭');
    await press('返回');
    await jumpTo('808');
    await press('承揽合同', 'link');
    expectHeading('共 18 条');
  });

  test('前款 marks that paragraph in place, until the page turns', async () => {
    const { platform } = await launch();
    await openArticle('民法典', 1077);
    await press('前款', 'link');
    expect(screen.getByTestId('marked-part')).toHaveTextContent(/^自婚姻登记/);
    expect(screen.queryByText('条文预览')).toBeNull();
    expect(platform.announced).toContain('已标出第一款');
    await press('下一条');
    await press('上一条');
    expect(screen.queryByTestId('marked-part')).toBeNull();
  });

  test('numbers the paragraphs of an article that has several', async () => {
    const numbers = () =>
      screen
        .queryAllByTestId('paragraph-number', { includeHiddenElements: true })
        .map(({ props }) => props.children);
    await launch();
    await openArticle('劳动合同法', 38);
    expect(numbers()).toEqual([1, 2]);
    await press('下一条');
    expect(numbers()).toEqual([]);
  });

  test('a link to a section opens Contents, and Back returns', async () => {
    await launch();
    await openArticle('民法典', 497);
    await press(/第六章第三节/, 'link');
    expectExpanded(/^第六章 民事法律行为/);
    await press('返回');
    expectHeading('第四百九十七条');
  });

  test('the breadcrumb expands its node and marks the article', async () => {
    await launch();
    await openArticle('劳动合同法', 2);
    await press(/^第一章 总则/, 'link');
    expectExpanded(/^第一章/);
    expect(labels(/当前条文/)).toEqual([expect.stringMatching(/^第二条/)]);
  });

  test('a pinpoint is marked until the page turns, and a missing one is named', async () => {
    await launch();
    await press(/^劳动合同法/);
    await jumpTo('第39条第2项');
    expect(screen.getByTestId('marked-part')).toHaveTextContent(/^（二）/);
    await press('下一条');
    expect(screen.queryByTestId('marked-part')).toBeNull();
    await press('返回');
    await jumpTo('第39条第9项');
    expect(screen.getByText(/第三十九条没有第九项/)).toBeOnTheScreen();
  });

  test('copies or shares what is picked, as the preview shows it', async () => {
    const { platform } = await launch();
    await openArticle('劳动合同法', 39);
    await press('复制');
    await press('复制');
    await press(/^第二项，/);
    expectHeading('已选 1 项');
    await press('复制');
    expect(screen.getByTestId('quote')).toHaveTextContent(platform.copied[1]);
    await press('仅出处');
    await press('分享');
    const { text } = library.article('labor-contract-39')!;
    const [opening, , item] = text.split('\n');
    const citation = '《中华人民共和国劳动合同法》第三十九条';
    expect(platform.copied).toEqual([
      expect.stringContaining(`${citation}\n${text}\n`),
      `${citation}第二项规定：“${opening}……${item}……”`,
    ]);
    expect(platform.shared).toEqual([`${citation}第二项`]);

    await press('全条');
    expect(screen.getByTestId('quote')).toHaveTextContent(citation);
    await press('退出引用');
    expect(control('下一条')).toBeEnabled();
  });

  test('a cited part starts out picked, and Share still gives the whole article once', async () => {
    const { platform } = await launch();
    await press(/^劳动合同法/);
    await jumpTo('第39条第2项');
    await press('分享');
    await press('分享');
    expect(platform.shared).toEqual([expect.stringContaining('（六）')]);
    await settle(1000);
    await press('分享');
    expect(platform.shared).toHaveLength(2);
    await press('复制');
    expect(control(/^第二项，/)).toBeSelected();
  });

  test('a failed share and a failed star each say so', async () => {
    const { platform, storage } = await launch();
    await openArticle('公司法', 1);
    platform.rejects = true;
    await press('分享');
    expect(screen.getByTestId('toast')).toHaveTextContent(/分享失败/);
    await settle(4000);
    storage.failNextWrite();
    await press('收藏');
    expect(screen.getByTestId('toast')).toHaveTextContent(/未能收藏/);
    expect(labels('取消收藏')).toEqual([]);
  });
});
