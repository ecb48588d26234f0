import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, useColorScheme } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  control,
  expectExpanded,
  expectHeading,
  jumpTo,
  labels,
  launch,
  openArticle,
  press,
  rowsOf,
  settle,
  start,
  type,
} from '../../testing/app';
import { createTestEnvironment } from '../../testing/environment';
import { MemoryStorage } from '../../testing/memoryStorage';
import { describeRealText, library } from '../../testing/statutes';

describeRealText('the specification', () => {
  test('acceptance 1: a fresh install shows five laws and 1761 articles', async () => {
    await start();
    await press('我已了解');
    expect(labels(/\d+ 条/).map(label => label.split(' 条')[0])).toEqual([
      '民法典，1260',
      '个人信息保护法，74',
      '劳动合同法，98',
      '消费者权益保护法，63',
      '公司法，266',
    ]);
    expect(screen.getByText(/5 部法律 · 1761 条/)).toBeOnTheScreen();
  });

  test('acceptance 2: 第七十四条 is a direct hit in the four laws that have it', async () => {
    await launch();
    await press('搜索', 'tab');
    await type('第七十四条');
    expectHeading('条号直达 · 4');
    expect(
      labels(/^第七十四条/).map(label => label.split('，')[2].split(' ')[0]),
    ).toEqual(['民法典', '个人信息保护法', '劳动合同法', '公司法']);
  });

  test('acceptance 3: jumping to 1261 says so and stays', async () => {
    await launch();
    await press(/^民法典/);
    await jumpTo('1261');
    expect(screen.getByText('该法律无此条')).toBeOnTheScreen();
    expectHeading('民法典');
    expect(labels('下一条')).toEqual([]);
  });

  test('acceptance 4: a filtered search shows highlighted articles of that law only', async () => {
    await launch();
    await press('搜索', 'tab');
    await press('劳动合同法');
    await type('试用期');
    expectHeading('条文 · 8');
    const lawIds = rowsOf('results').flatMap(row => row.article?.lawId ?? []);
    expect(lawIds.length).toBeGreaterThanOrEqual(8);
    expect(new Set(lawIds)).toEqual(new Set(['labor-contract']));
    const highlights = screen.getAllByTestId('highlight');
    expect(highlights.length).toBeGreaterThanOrEqual(
      labels(/^第.+条，/).length,
    );
    highlights.forEach(mark => expect(mark).toHaveTextContent('试用期'));
  });

  test('acceptance 5: Next is disabled at the last article', async () => {
    await launch();
    await openArticle('消费者权益保护法', 63);
    expect(control('下一条')).toBeDisabled();
    await press('下一条');
    expectHeading('第六十三条');
    expect(control('上一条')).toBeEnabled();
  });

  test('acceptance 6: a favorite is swiped away and undone', async () => {
    const { storage } = await launch();
    await openArticle('劳动合同法', 39);
    await press('收藏');
    const saved = storage.dataOf('favorites');
    await press('收藏', 'tab');
    expectHeading('劳动合同法 · 1');

    const drag = async (translationX: number, translationY: number) => {
      const end = { translationX, translationY, velocityX: 0 };
      act(() => fireGestureHandler(getByGestureTestId('removable'), [end]));
      await settle();
    };
    await drag(-150, -200);
    expectHeading('劳动合同法 · 1');
    await drag(-150, -20);
    expectHeading('暂无收藏');

    await press('撤销');
    expectHeading('劳动合同法 · 1');
    expect(labels(/^第三十九条/)).toHaveLength(1);
    expect(storage.dataOf('favorites')).toEqual(saved);
  });

  test('acceptance 7: the Continue card survives a force-quit', async () => {
    const { storage } = await launch();
    await openArticle('公司法', 20);
    screen.unmount();
    await start(createTestEnvironment({ storage: storage.afterKill() }));
    await press(/^继续阅读，公司法 · 第二十条/);
    expect(screen.getByText('20 / 266')).toBeOnTheScreen();
  });

  test('acceptance 8: Recent keeps the newest 50 of 55', async () => {
    await launch();
    await openArticle('劳动合同法', 1);
    const next = control('下一条');
    for (let opened = 1; opened < 55; opened++) fireEvent.press(next);
    await press('最近', 'tab');
    const data = rowsOf('recent');
    expect(data.map(row => row.article.number)).toEqual(
      Array.from({ length: 50 }, (_, index) => 55 - index),
    );
    expect(labels(/^第.+条，/)[0]).toMatch(/^第五十五条/);
  });

  test('acceptance 9: legacy favorites migrate, and 5000 is dropped', async () => {
    const legacyStorage = new MemoryStorage({
      civil_code_favorites: '[1, 1260, 5000]',
    });
    await launch(createTestEnvironment({ legacyStorage }));
    await press('收藏', 'tab');
    expectHeading('民法典 · 2');
    expect(
      labels(/^第.+条，/)
        .map(label => label.split('，')[0])
        .sort(),
    ).toEqual(['第一千二百六十条', '第一条']);
  });

  test('acceptance 10: Law Info shows version, source, link, date and summary', async () => {
    await launch();
    await press(/^个人信息保护法/);
    await press('关于此版本');
    const { sourceName, sourceUrl, summary, history } = library.law(
      'personal-information',
    )!;
    [
      '2021年通过',
      sourceName,
      sourceUrl,
      '2026年7月17日',
      summary,
      '74 条',
      '2021年11月1日',
      ...history,
    ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
    expect(screen.getByText(/离线快照/)).toBeOnTheScreen();
  });

  test('acceptance 11: Share sends the title, label, text and snapshot line', async () => {
    const { platform } = await launch();
    await openArticle('劳动合同法', 39);
    await press('分享');
    expect(platform.shared).toEqual([
      `《中华人民共和国劳动合同法》第三十九条\n${library.article('labor-contract-39')!.text}\n—— 离线快照，获取于2026-07-17，请以官方现行文本为准`,
    ]);
  });

  test('acceptance 12: with dark mode and the largest text, all is labelled, dark and uncut', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    Dimensions.set({
      window: { width: 320, height: 640, scale: 2, fontScale: 3.571 },
    });
    const environment = createTestEnvironment();
    environment.platform.screenReaderOn = true;
    const check = (title: string) => {
      expect(control(title, 'heading')).toHaveStyle({ color: '#ECE6DA' });
      const hosts = screen.UNSAFE_root.findAll(
        node => typeof node.type === 'string',
      );
      const controls = hosts.filter(
        node => node.type === 'View' && node.props.onClick,
      );
      expect(controls.length).toBeGreaterThan(4);
      controls.forEach(({ props }) => {
        expect(props.accessibilityLabel).toMatch(/[\u4e00-\u9fff]/);
        expect(props.role).toBeDefined();
      });
      expect(
        hosts.filter(
          ({ props }) =>
            props.numberOfLines || props.allowFontScaling === false,
        ),
      ).toEqual([]);
    };
    await launch(environment);
    check('法库');
    await press(/^劳动合同法/);
    check('劳动合同法');
    await press(/^第一章 总则，第1–6条，第1级/);
    expectExpanded(/^第一章/);
    await press(/^第二条/);
    check('第二条');
    expect(environment.platform.announced).toContain(
      '劳动合同法，第一章 总则，第二条',
    );
    await press('收藏');
    expect(control('取消收藏')).toBeOnTheScreen();
  });
});
