import type { Locator } from '@playwright/test';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { articleRange } from '../src/utils/text/format';
import type { TocNode } from '../src/utils/statute/entities';
import { Library } from '../src/utils/statute/library';
import { expect, labelsOf, scrollTopOf, test } from './app';
import { stored } from './database';
import type { Driver } from './driver';
import { inspect } from './inspect';
import { atRest } from './words';

const library = new Library(
  JSON.parse(readFileSync('src/db/generated/statutes.json', 'utf8')),
);
const SEED = Number(process.env.SEED ?? 1077);
const LANDINGS = Number(process.env.LANDINGS ?? 3);

const rowOf = (app: Driver, node: TocNode) =>
  app.control(new RegExp(`^${node.title}，${articleRange(node)}，`));

/** A wrong landing may pass over the right row. */
async function landed(app: Driver): Promise<Locator> {
  const list = app.shown('contents');
  await atRest(list);
  return list;
}

async function scrollUntilDrawn(list: Locator, row: Locator) {
  await expect(async () => {
    await list.evaluate(element => (element.scrollTop += 400));
    await expect(row).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

async function expectAtTop(app: Driver, node: TocNode) {
  const list = await landed(app);
  const row = rowOf(app, node);
  await expect(row, node.id).toBeInViewport();
  await expect(row).toHaveAttribute('aria-expanded', 'true');
  await expect(app.shown('pinned-heading')).toHaveCount(0);
  const gap = (await row.boundingBox())!.y - (await list.boundingBox())!.y;
  const leftToScroll = await list.evaluate(
    ({ scrollHeight, scrollTop, clientHeight }) =>
      scrollHeight - scrollTop - clientHeight,
  );
  expect(Math.abs(Math.min(gap, leftToScroll)), node.id).toBeLessThan(4);
}

async function expectUnderName(app: Driver, label: string, node: TocNode) {
  const marked = app.control(new RegExp(`^${label}，.*当前条文`));
  const words = marked.getByText(label).first();
  await expect(words, label).toBeInViewport();
  await landed(app);
  await expect(words, label).toBeInViewport({ ratio: 1 });
  const pinned = app.shown('pinned-heading');
  const name = pinned.or(rowOf(app, node)).first();
  await expect(name).toContainText(node.title);
  await expect(name, label).toBeInViewport({ ratio: 0.95 });
  const { y, height } = (await name.boundingBox())!;
  expect(y + height).toBeLessThan((await marked.boundingBox())!.y + 2);
}

for (const width of [320, 360, 390]) {
  for (const scale of [1, 3.5]) {
    test(`breadcrumbs land on random nodes at ${width} px and ${scale} times the text`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width, height: 740 });
      await app.scaleText(scale);
      await app.launch('/laws/civil-code');
      const nodes = fc.sample(
        fc.noBias(
          fc.constantFrom(
            ...library.tocNodes.filter(node => node.lawId === 'civil-code'),
          ),
        ),
        { seed: SEED + width * scale, numRuns: 2 * LANDINGS },
      );
      for (const [round, node] of nodes.entries()) {
        await app.shown('contents').evaluate(list => (list.scrollTop = 0));
        if (round === LANDINGS) await app.press('全部展开');
        // The node's first article, one about a screen down, and its last.
        const number = Math.min(
          node.firstArticleNo + [0, 7, Infinity][round % 3],
          node.lastArticleNo,
        );
        await app.jumpTo(String(number));
        await app.press(`${node.title}，在目录中查看`, 'link');
        const { label, tocNodeId } = library.articleByNumber(
          node.lawId,
          number,
        )!;
        if (tocNodeId === node.id) await expectUnderName(app, label, node);
        else await expectAtTop(app, node);
      }
    });
  }
}

test('from 1077 in the expanded tree, 第五编 and 第四章 each come to the top', async ({
  app,
}) => {
  await app.launch('/laws/civil-code');
  await app.press('全部展开');
  for (const node of library.pathTo(
    library.article('civil-code-1077')!.tocNodeId,
  )) {
    await app.jumpTo('1077');
    await app.press(`${node.title}，在目录中查看`, 'link');
    await expectAtTop(app, node);
  }
  await expect(app.control(/^第一千零七十七条，.*当前条文/)).toBeInViewport({
    ratio: 1,
  });
});

test('a heading result lands at twice the text size', async ({ app }) => {
  await app.scaleText(2);
  await app.launch();
  for (const name of [
    '合伙合同',
    '有限责任公司的股权转让',
    '建筑物和物件损害责任',
  ]) {
    await app.search('');
    await app.search(name);
    const node = library.tocNodes.find(candidate => candidate.name === name)!;
    const result = app.control(new RegExp(`^${node.title}，`));
    await scrollUntilDrawn(app.shown('results'), result);
    await result.click();
    await expectAtTop(app, node);
    await app.press('返回');
  }
});

test('734 is in view under the name of 第十四章, by breadcrumb and by Back', async ({
  app,
  page,
}) => {
  await app.launch('/articles/civil-code-734');
  for (const [name, role] of [
    ['返回', 'button'],
    [/^第十四章/, 'link'],
  ] as const) {
    if (role === 'link') await app.press(/^第七百三十四条/);
    await app.press(name, role);
    await landed(app);
    await expect(app.control(/^第七百三十四条，.*当前条文/)).toBeInViewport({
      ratio: 1,
    });
    await expect(app.shown('pinned-heading')).toHaveText('第十四章 租赁合同');
  }
  await inspect(page, 'pinned heading');
});

for (const scale of [1, 3.5]) {
  test(`expanding the last visible row shows its first children at ${scale} times the text`, async ({
    app,
  }) => {
    await app.scaleText(scale);
    await app.launch('/laws/company');
    for (const [node, child] of [
      [/^第十二章/, /^第二百二十九条/],
      [/^第十五章/, /^第二百六十五条/],
    ]) {
      await scrollUntilDrawn(app.shown('contents'), app.control(node));
      await app.control(node).evaluate(row => row.scrollIntoView(false));
      await landed(app);
      await app.control(node).tap();
      await expect(app.control(child).getByText(child).last()).toBeInViewport({
        ratio: 1,
      });
    }
  });
}

test('rows opened by hand are all there as the list scrolls', async ({
  app,
}) => {
  await app.launch('/laws/company');
  await app.press(/^第二章/);
  await app.press(/^第一章/);
  const list = app.shown('contents');
  const seen = new Set<string>();
  await expect(async () => {
    const rows = await labelsOf(list.getByRole('button', { name: /级$/ }));
    rows.forEach(label => seen.add(label));
    await list.evaluate(element => (element.scrollTop += 300));
    expect(seen.size).toBe(15 + 41);
  }).toPass({ intervals: [50] });
});

test('expanding a row with room under it moves nothing', async ({ app }) => {
  await app.launch('/laws/company');
  await app.press(/^第二章/);
  await expect(app.control(/^第二十九条/)).toBeInViewport();
  expect(await scrollTopOf(await landed(app))).toBe(0);
});

test('通读 opens at its node, and its place outlasts a look-up', async ({
  app,
  page,
}) => {
  await app.launch('/laws/company');
  await app.control('通读，第二章 公司登记').dblclick();
  await expect(page).toHaveURL('/read/company-29');
  await expect.poll(() => stored(page, 'scrollPlaces')).toHaveLength(1);
  await app.press('返回');
  await expect(app.control(/^(继续阅读|接着通读)/)).toHaveText([
    '继续阅读 · 第29条',
  ]);
  await app.jumpTo('180');
  await app.press('返回');
  await inspect(page, 'two ways on');
  await app.press('接着通读 第二十九条');
  await expect(page).toHaveURL('/read/company-29');
});

test('Tab reaches rows beyond the first screenful', async ({ app, page }) => {
  await app.launch('/laws/company');
  await app.control(/^第一章/).press('Enter');
  for (let step = 0; step < 30; step++) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toBeInViewport();
  }
  await expect(app.control(/^第二章/)).toBeFocused();
});
