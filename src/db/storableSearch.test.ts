import { isStorable } from './storableSearch';

test.each([
  '13800000000 拖欠工资',
  '电话138 0000 0000',
  '+86 138-0000-0000',
  '１３８００００００００',
  '幺三八零零零零零零零零',
  '(010) 6500-0000',
  '400-800-0000 退货',
  '身份证11010119900101000X',
  '110101 1990 0101 000X',
  '长'.repeat(51),
])('%s is not stored', query => expect(isStorable(query)).toBe(false));

test.each([
  '民法典1076-1079',
  '民法典 577 584 585',
  '民法典第一千零七十七条',
  '2024-07-01 公司法',
  '借了100000元不还',
  '长'.repeat(50),
  '𠮷'.repeat(50),
])('%s is stored', query => expect(isStorable(query)).toBe(true));
