import type { Route } from '@playwright/test';
import { expect, test } from './app';
import { inspect } from './inspect';
import { nameOf, setUp } from './settings';

const SETTINGS = [
  { colorScheme: 'light', width: 390, height: 844, scale: 1 },
  { colorScheme: 'dark', width: 390, height: 844, scale: 1 },
  { colorScheme: 'light', width: 320, height: 844, scale: 3.5 },
  { colorScheme: 'dark', width: 320, height: 844, scale: 1 },
  { colorScheme: 'dark', width: 1280, height: 844, scale: 3.5 },
  { colorScheme: 'dark', width: 820, height: 1180, scale: 1 },
  { colorScheme: 'light', width: 1180, height: 820, scale: 1 },
  { colorScheme: 'dark', width: 1440, height: 900, scale: 2 },
] as const;

for (const setting of SETTINGS) {
  test(`every screen is sound: ${nameOf(setting)}`, async ({ app, page }) => {
    test.slow();
    await setUp(app, setting);
    const at = async (heading: string | RegExp) => {
      await expect(app.heading(heading).first()).toBeVisible();
      await inspect(page, String(heading));
    };

    await page.goto('/nowhere');
    await at('免责声明');
    await app.press('我已了解');
    await at('未找到该页面');
    await app.press('返回法库');
    await app.press('收藏', 'tab');
    await at('暂无收藏');
    await app.press('最近', 'tab');
    await at('暂无阅读记录');
    await app.press('去法库');

    await app.press(/^消费者权益保护法/);
    await app.jumpTo('你好');
    await at('消费者权益保护法');
    await app.press('关于此版本');
    await at('关于此版本');
    await app.press(/^来源链接/, 'link');
    await at(/打开来源链接/);
    await app.press('取消');

    await app.press('搜索', 'tab');
    await at('可以这样搜');
    for (const [query, heading] of [
      ['74', /^条号直达/],
      ['公司法', /^法律/],
      ['一般规定', /^目录/],
      ['试用期', /^专题/],
      ['加班费怎么算', /^这个问题还涉及/],
      ['订金', /^专题/],
      ['30日', /^条文/],
      ['离婚冷静期', /^专题/],
      ['女员工生孩子能休几个月', '相近的专题'],
      ['劳动法第41条', '未找到相关条文'],
    ] as const) {
      await app.search(query);
      await at(heading);
    }
    await app.search(
      '（2010）京01民终1号：依照公司法第72条、民事诉讼法第64条判决',
    );
    await at(/^引用的条文/);
    await app.press('清除输入');
    await app.search('民法典616条');
    await page.keyboard.press('Enter');
    await app.press('收藏');
    await app.press('下一条');
    await at('第六百一十七条');
    await app.press(/至第五百八十四条/, 'link');
    await at('条文预览');
    await app.press('关闭');
    await app.press('复制');
    await at('全条');
    await app.press('退出引用');
    await app.press(/^第九章/, 'link');
    await at('民法典');
    await app.press('返回');
    await app.press('清除输入');
    await at('最近搜索');

    await app.press('收藏', 'tab');
    await at('民法典 · 1');
    await app.press(/^取消收藏/);
    await app.control('撤销').focus();
    await at('暂无收藏');
    await app.press('撤销');
    await app.press('最近', 'tab');
    await at('最近阅读');
    await app.press('清空阅读记录');
    await at('清空阅读记录？');
    await app.press('取消');
    await app.press('法库', 'tab');
    await app.press('法库', 'tab');
    await at('法库');
  });
}

test.describe('when an asset cannot be fetched', () => {
  test.use({ serviceWorkers: 'block' });

  test('start-up and search each offer a retry that works', async ({
    app,
    page,
  }) => {
    await page.route('**/*.json', route => route.abort());
    await page.goto('/search');
    await expect(app.heading('法条载入失败')).toBeVisible();
    await inspect(page, 'start-up failed');
    await page.route('**/statutes*.json', route => route.continue());
    await app.press('重试');
    await app.press('我已了解');
    await expect(app.heading('搜索暂时无法使用')).toBeVisible();
    await inspect(page, 'search failed');
    const retried = new Promise<Route>(hold =>
      page.route('**/search-index*.json', hold),
    );
    await app.search('试用期');
    await app.press('重试');
    await expect(app.control('正在准备搜索', 'progressbar')).toBeVisible();
    await (await retried).continue();
    await expect(app.heading('条文 · 11')).toBeVisible();
  });
});
