import { screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import {
  expectHeading,
  labels,
  launch,
  openArticle,
  press,
  settle,
} from '../../../testing/app';
import { createTestEnvironment } from '../../../testing/environment';
import { MemoryStorage } from '../../../testing/memoryStorage';
import { describeRealText } from '../../../testing/statutes';

beforeAll(() =>
  Dimensions.set({
    window: { width: 390, height: 844, scale: 2, fontScale: 1 },
  }),
);

function launchAt(places: { progress: number; scrollPlaces: number }) {
  const entries = Object.entries(places).map(([key, number]) => [
    key,
    JSON.stringify({
      v: 1,
      data: [
        {
          lawId: 'civil-code',
          articleId: `civil-code-${number}`,
          updatedAt: '2025-03-01T00:00:00Z',
        },
      ],
    }),
  ]);
  const storage = new MemoryStorage(Object.fromEntries(entries));
  return launch(createTestEnvironment({ storage }));
}

describeRealText('Contents', () => {
  test('tells 171 from 172 by their captions, and marks a favorite', async () => {
    await launch();
    await openArticle('民法典', 172);
    await press('收藏');
    await press(/^第二节/, 'link');
    expect(labels(/^第一百七十[一二]条/).sort()).toEqual([
      expect.stringMatching(/^第一百七十一条，无权代理，行为人/),
      expect.stringMatching(
        /^第一百七十二条，当前条文，表见代理，已收藏，行为人/,
      ),
    ]);
  });

  test('marks the article whose breadcrumb led here, until another is read', async () => {
    await launch();
    await openArticle('公司法', 2);
    await press('最近', 'tab');
    await press(/^第二条/);
    await press('下一条');
    await press('法库', 'tab');
    await press(/^第一章/, 'link');
    expect(labels(/当前条文/)).toEqual([expect.stringMatching(/^第二条/)]);
    await press('继续阅读 第三条');
    await press('返回');
    expect(labels(/当前条文/)).toEqual([expect.stringMatching(/^第三条/)]);
  });

  test('and the Library offer 接着通读 where a look-up has left its place', async () => {
    await launchAt({ progress: 1077, scrollPlaces: 152 });
    expect(labels(/^(继续阅读|接着通读)/)).toEqual([
      expect.stringMatching(/^继续阅读，民法典 · 第一千零七十七条，.*冷静期/),
      expect.stringMatching(/^接着通读，民法典 · 第一百五十二条，/),
    ]);
    await press(/^民法典，/);
    expect(labels(/^(继续阅读|接着通读)/)).toEqual([
      '继续阅读 第一千零七十七条',
      '接着通读 第一百五十二条',
    ]);
  });

  test('and the Library offer one way on where the places agree', async () => {
    await launchAt({ progress: 152, scrollPlaces: 152 });
    expect(labels(/^(继续阅读|接着通读)/)).toHaveLength(1);
    await press(/^民法典，/);
    expect(labels(/^(继续阅读|接着通读)/)).toEqual(['继续阅读 第一百五十二条']);
  });

  test('leads to Law Info, which says that the aids are no part of the law', async () => {
    await launch();
    await press(/^公司法/);
    await press('关于此版本');
    expectHeading('中华人民共和国公司法');
    expect(
      screen.getByText(/由模型编写.*不是法律的组成部分/),
    ).toBeOnTheScreen();
  });
});

describeRealText('the work of Contents', () => {
  async function textsDrawnBy(name: RegExp) {
    const onText = jest.spyOn(Text.prototype, 'render').mockClear();
    await press(name);
    await settle(1000);
    return onText.mock.calls.length;
  }

  beforeEach(async () => {
    await launch();
    await settle(2000);
  });

  const [HEADER, ROW] = [5, 3];

  test('opening draws each text once, and none of the Library or the tabs', async () => {
    expect(await textsDrawnBy(/^劳动合同法/)).toBe(HEADER + 8 * ROW);
  });

  test('expanding draws the children, and not the tree again', async () => {
    await press(/^劳动合同法/);
    expect(await textsDrawnBy(/^第三章/)).toBeLessThan((7 + 3) * ROW);
  });

  test('a chapter of 28 articles draws one screenful', async () => {
    await press(/^公司法/);
    expect(await textsDrawnBy(/^第一章/)).toBeLessThan(15 * ROW);
  });

  test('paging in the Reader above it draws none of its rows', async () => {
    await press(/^公司法/);
    await press(/^第一章/);
    await press(/^第一条/);
    await press('下一条');
    expect(
      screen.queryAllByLabelText(/^第二条.*当前条文/, {
        includeHiddenElements: true,
      }),
    ).toHaveLength(0);
    await press('返回');
    expect(labels(/^第二条.*当前条文/)).toHaveLength(1);
  });
});
