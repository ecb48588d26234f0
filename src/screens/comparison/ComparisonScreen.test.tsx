import { screen, within } from '@testing-library/react-native';
import {
  control,
  expectHeading,
  labels,
  launch,
  openArticle,
  press,
  settle,
  type,
} from '../../../testing/app';
import { createTestEnvironment } from '../../../testing/environment';
import {
  describeEarlierText,
  earlierTexts,
  library,
} from '../../../testing/statutes';
import type { EarlierTexts } from '../../utils/statute/earlierLaws';

async function launchWith(
  load = async (): Promise<EarlierTexts> => earlierTexts,
) {
  const environment = createTestEnvironment();
  const loadTexts = jest.fn(load);
  await launch({
    ...environment,
    assets: { ...environment.assets, earlierTexts: loadTexts },
  });
  return loadTexts;
}

/** Several predecessors are one line, which opens a list of them. */
async function choosePredecessor(name: RegExp) {
  await press(/^原《.*等 \d 条/);
  await press(name);
  await settle();
}

async function compareFrom686() {
  await openArticle('民法典', 686);
  await choosePredecessor(/^原《担保法》第19条/);
}

async function search(query: string) {
  await press('搜索', 'tab');
  await type(query);
}

const page = () => within(screen.getByTestId('comparison'));

describeEarlierText('the comparison', () => {
  test('opens from the Reader, loads the old wording only then, and speaks the marks', async () => {
    const loadTexts = await launchWith();
    await openArticle('民法典', 686);
    expect(loadTexts).not.toHaveBeenCalled();
    await choosePredecessor(/^原《担保法》第19条/);
    expect(page().getByTestId('earlier')).toHaveTextContent(
      /^《担保法》第十九条已废止2021年1月1日起由《民法典》取代当事人/,
    );
    const changed = page().getByLabelText(/删去：连带责任.*新增：一般/);
    expect(changed).toHaveProp('selectable', false);
    expect(page().getAllByText(/并非官方对照.*当时的法律/)).toHaveLength(1);
  });

  test('lists first the successor that the user came from', async () => {
    await launchWith();
    await openArticle('民法典', 154);
    await choosePredecessor(/^原《合同法》第52条/);
    const [first, second] = page().getAllByTestId('successor');
    expect(first).toHaveTextContent(/^第一百五十四条.*未逐字标注/);
    expect(second).toHaveTextContent(/^第一百五十三条/);
  });

  test("shows today's text while the old wording fails, and while it is retried", async () => {
    const loadTexts = await launchWith(() => Promise.reject(new Error()));
    await compareFrom686();
    expect(page().getByText(/旧条文载入失败/)).toBeOnTheScreen();
    expect(page().getByText(/按照一般保证承担/)).toBeOnTheScreen();

    let deliver!: (texts: EarlierTexts) => void;
    loadTexts.mockReturnValue(new Promise(resolve => (deliver = resolve)));
    await press('重试');
    expect(page().getByLabelText('正在载入旧条文')).toBeOnTheScreen();
    deliver(earlierTexts);
    await settle();
    expect(page().getByTestId('removed')).toHaveTextContent('连带责任');
  });

  test('gives the new number in a build without the old wording', async () => {
    await launchWith(async () => ({}));
    await search('担保法第19条');
    expect(labels(/^第六百八十六条/)).toHaveLength(1);
    await press(/^对照新旧条文/);
    expect(page().getByText(/未附旧条文/)).toBeOnTheScreen();
    expectHeading('第六百八十六条');
  });
});

describeEarlierText('around the comparison', () => {
  test('it turns through the earlier law and stops at its first article', async () => {
    await launchWith();
    await search('担保法第2条');
    await press(/^对照新旧条文/);
    await press('下一条');
    expectHeading('《担保法》第三条');
    await press('上一条');
    await press('上一条');
    expectHeading('《担保法》第一条');
    expect(control('上一条')).toBeDisabled();
    await press('返回');
    expect(screen.queryByTestId('comparison')).toBeNull();
  });

  test('a copy names both versions and holds each text whole', async () => {
    const { platform } = await launch();
    await compareFrom686();
    await press('复制对照');
    expect(platform.copied).toEqual([
      [
        '【已废止，2021年1月1日起由《民法典》取代】《中华人民共和国担保法》（1995年通过）第十九条',
        earlierTexts['guarantee-1995']![18],
        '',
        '【现行】《中华人民共和国民法典》（2020年通过）第六百八十六条',
        library.article('civil-code-686')!.text,
        '',
        '—— 新旧对应关系由模型整理，并非官方对照',
        `—— 离线快照，获取于${library.law('civil-code')!.retrievedOn}，请以官方现行文本为准`,
      ].join('\n'),
    ]);
  });

  test('the Reader says that an article is new', async () => {
    await launch();
    await openArticle('公司法', 54);
    expect(screen.getByText(/^新增：/)).toBeOnTheScreen();
    await press('下一条');
    expect(screen.queryByText(/^新增：/)).toBeNull();
  });
});

describeEarlierText('the card', () => {
  test('says that a rule has no counterpart, and opens its wording', async () => {
    await launchWith();
    await search('婚姻法第16条');
    expect(screen.getByText(/《民法典》中没有对应的条文/)).toBeOnTheScreen();
    await press(/^查看旧条文/);
    expect(page().getByTestId('earlier')).toHaveTextContent(/已废止.*计划生育/);
  });

  test('says that the old law never had a number', async () => {
    await launchWith();
    await search('合同法第500条');
    expect(
      screen.getByText('《合同法》（1999年通过）共428条，没有第500条'),
    ).toBeOnTheScreen();
    expect(labels(/^(对照新|查看)旧条文/)).toEqual([]);
  });

  test('of a 2005 number says whose wording it shows', async () => {
    await launchWith();
    await search('2005年公司法第72条');
    expectHeading('《公司法》（2005年修订）第七十二条');
    expect(screen.getByText(/2018年修正文本的第71条/)).toBeOnTheScreen();
    expect(labels(/^第八十四条/)).toHaveLength(1);
  });

  test('says when a Company Law number meant another article', async () => {
    await launchWith();
    await search('公司法第71条');
    expectHeading('如果引自2024年7月1日以前的材料');
    expectHeading('《公司法》（2018年修正）第七十一条');
    await press(/^第八十四条/);
    expectHeading('第八十四条');
  });

  test('shares one load with the other cards and the comparison', async () => {
    const loadTexts = await launchWith();
    await search(
      '依照《合同法》第六十条、第一百零七条，《担保法》第十九条之规定',
    );
    expect(labels(/^对照新旧条文/)).toHaveLength(3);
    await press('对照新旧条文，《合同法》第一百零七条');
    expect(page().getByText('沿用旧条文的文字。')).toBeOnTheScreen();
    expect(loadTexts).toHaveBeenCalledTimes(1);
  });
});
