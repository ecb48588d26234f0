import { packLexicon } from '../../utils/text/lexicon';
import { translate } from './wordTable';

const table = packLexicon(
  new Map([
    ['二房东', '转租'],
    ['app', '应用程序'],
    ['房东', '出租人'],
    ['东家', '用人单位 雇主'],
  ]),
);
const found = phrase => translate(table, phrase).map(word => word.everyday);

test('gives every statutory word of an everyday word', () => {
  expect(translate(table, '找东家')).toEqual([
    { everyday: '东家', statutory: ['用人单位', '雇主'] },
  ]);
});

test('skips a word inside a longer one, but not one that only overlaps', () => {
  expect(found('二房东跑了')).toEqual(['二房东']);
  expect(found('房东家')).toEqual(['房东', '东家']);
});

test('finds a Latin word only when it is whole', () => {
  expect(found('这个app要权限')).toEqual(['app']);
  expect(found('apple和whatsapp')).toEqual([]);
});
