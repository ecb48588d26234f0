import assert from 'node:assert/strict';
import { Key } from 'selenium-webdriver';
import type { User } from './user';

async function search(user: User, query: string): Promise<void> {
  await user.visits('search');
  await user.types('搜索法条', query, Key.ENTER);
}

/** The main jobs, in one profile and in this order. */
export const JOBS: Record<string, (user: User) => Promise<void>> = {
  async 'browse and read'(user) {
    await user.visits('');
    await user.presses('我已了解');
    await user.presses('劳动合同法');
    await user.presses('第四章 劳动合同的解除和终止');
    await user.presses('第三十八条');
    await user.presses('下一条');
    await user.sees('39 / 98');
  },

  async 'keep a favorite and the place'(user) {
    await user.presses('收藏');
    await user.control('取消收藏');
    await user.driver.sleep(1000);
    await user.driver.navigate().refresh();
    await user.sees('39 / 98');
    await user.presses('收藏', 'tab');
    await user.presses('取消收藏');
    await user.presses('撤销');
    await user.control('第三十九条');
  },

  async 'follow a definition and a breadcrumb'(user) {
    await user.visits('articles/company-180');
    await (await user.find('@role="link" and .="高级管理人员"')).click();
    await user.seesInView('财务负责人');
    await user.visits('articles/civil-code-734');
    await user.presses('第十四章 租赁合同');
    await user.seesInView('第七百三十四条');
  },

  async 'search by words, by question and by an earlier law'(user) {
    await search(user, '试用期');
    await user.sees('条文 · 11');
    await search(user, '加班费怎么算');
    await user.sees('《劳动法》');
    await search(user, '担保法第19条');
    await user.presses('对照新旧条文');
    await user.find('@data-testid="removed"');
  },

  async 'open a topic, and read a document as of its date'(user) {
    await search(user, '老板突然说不要我了');
    await user.sees('专题 · 被辞退');
    await search(
      user,
      '依照《中华人民共和国公司法》第七十一条之规定，判决如下。二〇一九年六月十日',
    );
    await user.sees('2019年6月10日');
    await user.sees('第八十四条');
  },

  async 'read through, and find a word'(user) {
    await user.visits('read/civil-code-1200');
    await user.seesInView('第一千二百条');
    await user.presses('查找');
    await user.types('查找字词', '动物园');
    await user.seesInView('第一千二百四十八条');
  },

  async 'copy citations and paste them back'(user) {
    await search(user, '劳动合同法39-48、87');
    await user.presses('一起打开');
    await user.presses('选择');
    await user.presses('仅出处');
    await user.presses('复制');
    await user.sees('已复制');
    await search(user, Key.chord(Key.CONTROL, 'v'));
    const field = await user.control('搜索法条');
    assert.match(
      (await field.getAttribute('value')) ?? '',
      /至第四十八条、第八十七条/,
    );
    await user.sees('条号直达 · 11');
  },
};
