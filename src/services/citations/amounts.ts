// The words that make the numeral before them an amount.
import { startingWith } from './wordPatterns';

/** After a number, it makes the number an amount. */
export const MEASURE = startingWith(`
  [%‰月周岁倍元块万亿] 年(?![假休终度]) [日天](?![常然]) 人(?![格身体]) 个(?![保信人体]) 小时 星期 以[上下内] 左右
  \\s?(?:[nkw]|(?:day|week|month|year|hour|time|percent|yuan|rmb)s?)\\b(?![+倍])
`);

/** The same, but only with no space before it: 3分, but not 1087 分割. */
export const GLUED_MEASURE = startingWith(`
  [a-z千百名位次号点分成折级期届版种类份家件楼层米斤薪工字问题讲审胎孩多余险大条方者页] \\+n :\\d 个人(?!信息) 顺[序位] 赔[\\d一三十]
`);

/** After 三条 or 十条, it makes a count of things. */
export const COUNTED_THING = startingWith(`
  [狗鱼命路街线河船腿烟龙裤裙] 毛巾 项链 道路 短信 微信 消息 评论 差评 视频 朋友圈
  常识 要点 亮点 重点 干货 知识 变化 新规 建议 红线 经验 硬核 必知 (?:[上申]诉|诉讼|[抗答]辩)?(?:理由|意见) 证据
`);
