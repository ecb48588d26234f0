import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  expectHeading,
  labels,
  launch,
  press,
  settle,
  submit,
  type,
} from '../../../../testing/app';
import type { TestEnvironment } from '../../../../testing/environment';
import { describeRealText, library } from '../../../../testing/statutes';
import { favoritesText } from '../../../services/shareText';

const JUDGMENT = `（2019）京0105民初1号
担保违反《公司法》第十六条第二款，原告另依劳动合同法第八十二条主张。
依照《民事诉讼法》第六十四条、《担保法》第十九条，判决如下。
二〇一九年六月十日`;

const rows = () => labels(/文中：/).map(label => label.split('，文中：')[0]);
const field = () => screen.queryByLabelText('搜索法条');

describeRealText('a pasted document', () => {
  let environment: TestEnvironment;
  beforeEach(async () => {
    environment = await launch();
    await press('搜索', 'tab');
  });

  test('folds into a card above one list, which is counted, copied and opened together', async () => {
    await type(JUDGMENT);
    expect(field()).toBeNull();
    expect(screen.getByText(/落款日期2019年6月10日/)).toBeOnTheScreen();
    expectHeading('引用的条文 · 3');
    expect(labels(/^公司法，/)).toEqual(['公司法，1条结果']);
    expect(rows()).toEqual([
      expect.stringMatching(
        /^公司法（2018年修正）第十六条第二款 · 已修订，→ 公司法第十五条/,
      ),
      expect.stringMatching(/^劳动合同法第八十二条，.*现行$/),
      expect.stringMatching(/^担保法第十九条 · 已废止，→ 民法典第六百八十六条/),
    ]);

    expect(screen.queryByText(/^《民事诉讼法》/)).toBeNull();
    await press(/^另引用 1 份/);
    expect(screen.getByText('《民事诉讼法》 第六十四条')).toBeOnTheScreen();

    await press('复制清单');
    expect(environment.platform.copied[0].split('\n').slice(1, 3)).toEqual([
      '公司法（2018年修正）第十六条第二款\t已修订\t公司法第十五条',
      '劳动合同法第八十二条\t现行\t劳动合同法第八十二条',
    ]);
    await press('一起打开');
    await press('分享 3 条');
    expect(environment.platform.shared[0]).toContain('公司法》第十五条');
    expect(environment.storage.dataOf('recentSearches')).toBeUndefined();
  });

  test('is read as of another date until its text changes', async () => {
    await type(JUDGMENT);
    await press('更改日期');
    await press(/^2024年7月1日以后/);
    expect(rows()[0]).toMatch(/^公司法第十六条第二款，.*现行$/);

    await press(/已粘贴文书/);
    expect(field()).toHaveDisplayValue(JUDGMENT);
    fireEvent.changeText(field(), `${JUDGMENT}。`);
    await settle(250);
    expect(field()).not.toBeNull();
    expect(rows()[0]).toMatch(/^公司法（2018年修正）/);
  });

  test('without a date says what an old number would mean', async () => {
    await type(`${'原告诉称被告拒绝转让。'.repeat(50)}依照公司法第71条`);
    expect(screen.getByText(/未找到文书日期/)).toBeOnTheScreen();
    expect(control(/^公司法第七十一条，.*现为第84条$/)).toBeOnTheScreen();
  });

  test('that cites nothing says why nothing is found', async () => {
    await type('原告诉称被告拖欠货款。'.repeat(50));
    expect(screen.getByText(/只查找其中引用的条文/)).toBeOnTheScreen();
    expect(screen.getByText('未找到相关条文')).toBeOnTheScreen();
  });

  test('a list of one favorite can be added, and says when it lost its end', async () => {
    const list = favoritesText(library, [library.article('civil-code-5')]);
    await submit(list);
    expect(screen.queryByText(/不完整/)).toBeNull();
    await press('全部收藏');
    expect(environment.storage.dataOf('favorites')).toHaveLength(1);

    await press('清除输入');
    await type(list.slice(0, list.lastIndexOf('\n')));
    expect(screen.getByText(/清单不完整/)).toBeOnTheScreen();
  });
});
