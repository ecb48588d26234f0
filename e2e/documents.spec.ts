import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { toChineseNumeral } from '../src/utils/text/numerals';
import { expect, labelsOf, test } from './app';
import { stored } from './database';
import type { Driver } from './driver';
import { inspect } from './inspect';

const LETTERS = '../shared/eval/letters.jsonl';

interface Printed {
  direct: string[];
  successors: string[];
  notices: string[];
}

const jsonLines = <T>(text: string): T[] =>
  text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

const field = (app: Driver) => app.control('搜索法条', 'textbox');

async function paste(app: Driver, text: string): Promise<void> {
  await app.page.evaluate(it => navigator.clipboard.writeText(it), text);
  await field(app).press('Control+V');
}

/** A row names its first article in full, and further ones as 及第1、2条. */
function articlesIn(label: string): string[] {
  const [, first] = /(?:^|→ )[^，（]*?(第[^，]+?条)(?!.*→ )/.exec(label) ?? [];
  const others = /(?:及|现为)第([\d、]+)条/.exec(label)?.[1]?.split('、') ?? [];
  return [first ?? [], others.map(labelOf)].flat();
}

const labelOf = (id: string): string =>
  `第${toChineseNumeral(Number(/\d+$/.exec(id)))}条`;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('every letter, pasted, shows what `npm run query` prints', async ({
  app,
  page,
}) => {
  test.skip(!process.env.CI && !existsSync(LETTERS), `needs ${LETTERS}`);
  test.slow();
  const input = readFileSync(LETTERS, 'utf8');
  const printed = jsonLines<Printed>(
    execFileSync('npm', ['run', '-s', 'query'], { input, encoding: 'utf8' }),
  );
  await page.setViewportSize({ width: 390, height: 2400 });
  await app.launch('/search');
  const results = app.shown('results');
  // Rows of text matches and of ranking name a law and no more.
  const citedRows = results.getByRole('button', {
    name: /现行|文中：|· \d{4}年/,
  });
  for (const [at, { query }] of jsonLines<{ query: string }>(input).entries()) {
    const { direct, successors, notices } = printed[at]!;
    await paste(app, query);
    await expect(results).toBeVisible();
    await expect
      .poll(
        async () => new Set((await labelsOf(citedRows)).flatMap(articlesIn)),
        query,
      )
      .toEqual(new Set([...direct, ...successors].map(labelOf)));
    for (const notice of notices) await expect(results).toContainText(notice);
    if (await field(app).isVisible())
      await expect(field(app)).toHaveValue(query);
    await app.press('清除输入');
    await expect(results).toHaveCount(0);
  }
});

test('a judgment from a PDF folds into a card, lists each article once, and is not stored', async ({
  app,
  page,
}) => {
  await app.launch('/search');
  await paste(
    app,
    `${'原告诉称被告违法解除\r\n劳动关系。'.repeat(700)}依照《中华人民共和国劳动合\r\n同法》第8\r\n7条、第八十七条，《公司法》第二十条第三款，《合同法》第五十二条、第六十条、第一百零七条，《民事诉讼法》第六十七条之规定，判决如下。\r\n二〇一九年六月十日`,
  );
  await expect(app.heading('引用的条文 · 5')).toBeVisible();
  await expect(field(app)).toHaveCount(0);
  await inspect(page, 'document');
  await app.press('更改日期');
  await inspect(page, 'dates');
  await app.press(/^2006年1月1日至/);
  await app.press(/^另引用 1 份/);
  await expect(page.getByText('《民事诉讼法》 第六十七条')).toBeInViewport();

  await app.press(/^对照，合同法第一百零七条/);
  await app.press('返回');
  await app.press('收藏', 'tab');
  await app.press('搜索', 'tab');
  await expect(app.control(/^公司法（2005年修订）/)).toBeAttached();
  expect(await stored(page, 'recentSearches')).toEqual([]);
  await app.doubleTap(app.control('清除输入'));
  await expect(field(app)).toBeFocused();
});

test('the field grows with a story, and the search key breaks no line', async ({
  app,
  page,
}) => {
  await app.launch('/search');
  const height = async () => (await field(app).boundingBox())!.height;
  const oneLine = await height();
  await field(app).fill('嗯就是房东一直不退押金'.repeat(6));
  expect(await height()).toBeGreaterThan(2 * oneLine);
  await field(app).fill('消法55');
  expect(await height()).toBe(oneLine);
  await page.keyboard.press('Enter');
  await expect(app.heading(/^第五十五条/)).toBeVisible();
  await app.press('返回');
  await expect(field(app)).toHaveValue('消法55');
  await expect(field(app)).not.toBeFocused();
});
