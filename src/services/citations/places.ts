// Other countries and jurisdictions, whose laws may have the titles of ours.
import { anyOf, endingIn, wordsIn } from './wordPatterns';

const CHINESE = new Set(
  wordsIn(`
  外国 欧盟 东盟 欧洲 澳洲 联邦 台湾 香港 澳门 港澳 港版 台版 民国 大清 伪满 苏联 苏俄 普鲁士 罗马 拿破仑
  日本 韩国 朝鲜 蒙古 蒙古国 越南 老挝 柬埔寨 泰国 缅甸 马来西亚 新加坡 印度尼西亚 印尼 菲律宾 文莱 东帝汶
  印度 巴基斯坦 孟加拉 孟加拉国 尼泊尔 不丹 斯里兰卡 马尔代夫 阿富汗 哈萨克斯坦 吉尔吉斯斯坦 塔吉克斯坦 土库曼斯坦 乌兹别克斯坦
  伊朗 伊拉克 叙利亚 约旦 黎巴嫩 以色列 巴勒斯坦 土耳其 沙特 沙特阿拉伯 阿联酋 迪拜 卡塔尔 科威特 巴林 阿曼 也门 格鲁吉亚 亚美尼亚 阿塞拜疆
  德国 法国 英国 英格兰 苏格兰 爱尔兰 荷兰 比利时 卢森堡 瑞士 奥地利 列支敦士登 摩纳哥 意大利 义大利 西班牙 葡萄牙 希腊 马耳他 塞浦路斯
  瑞典 挪威 丹麦 芬兰 冰岛 波兰 捷克 斯洛伐克 匈牙利 罗马尼亚 保加利亚 塞尔维亚 克罗地亚 斯洛文尼亚 波黑 黑山 马其顿 阿尔巴尼亚
  俄国 俄罗斯 乌克兰 摩尔多瓦 立陶宛 拉脱维亚 爱沙尼亚
  埃及 利比亚 突尼斯 阿尔及利亚 摩洛哥 苏丹 埃塞俄比亚 厄立特里亚 吉布提 索马里 肯尼亚 乌干达 坦桑尼亚 卢旺达 布隆迪 刚果 加蓬 喀麦隆 乍得 中非
  尼日利亚 尼日尔 贝宁 多哥 加纳 科特迪瓦 布基纳法索 马里 利比里亚 塞拉利昂 几内亚 冈比亚 塞内加尔 毛里塔尼亚 佛得角
  南非 安哥拉 赞比亚 津巴布韦 马拉维 莫桑比克 博茨瓦纳 纳米比亚 莱索托 马达加斯加 毛里求斯 塞舌尔
  美国 加拿大 魁北克 墨西哥 危地马拉 洪都拉斯 萨尔瓦多 尼加拉瓜 哥斯达黎加 巴拿马 古巴 海地 多米尼加 牙买加 巴哈马 巴巴多斯 波多黎各
  巴西 阿根廷 智利 秘鲁 哥伦比亚 委内瑞拉 厄瓜多尔 玻利维亚 巴拉圭 乌拉圭 圭亚那 苏里南 澳大利亚 新西兰 斐济 萨摩亚 汤加 瓦努阿图
  开曼 维京 维尔京 马绍尔 百慕大 泽西 泽西岛 特拉华 纽约 路易斯安那 内华达 加利福尼亚 加州
`),
);
const LONGEST = 6;
const SUFFIX = /(?:地区|特区|特别行政区|群岛|共和国|王国)?(?:普通)?$/;
const ENDS_IN_A_WORD = endingIn('[a-z] [一-鿿]{2}');

export const ENGLISH_PLACE = `\\b${anyOf(`
  uk us usa eu hk bvi (?:japan|taiwan|vietnam)(?:ese)? (?:korea|california|russia|america|india|australia|austria)n?
  germany? france french italian spanish swiss dutch british english canadian brazilian european thai
  maca[ou] kong singapore delaware cayman quebec louisiana
`)}`;
const OTHER_PLACE = RegExp(`(?:${ENGLISH_PLACE}|美国.{1,5}州)$`);

/** The place that some words end with, or ''. */
export function placeEnding(words: string): string {
  if (!ENDS_IN_A_WORD.test(words)) return '';
  const stem = words.replace(SUFFIX, '');
  for (const name of [stem, stem.replace(/州$/, '')])
    for (let at = Math.max(name.length - LONGEST, 0); at < name.length; at++)
      if (CHINESE.has(name.slice(at))) return words.slice(at);
  return (/[a-z州]$/.test(words) && OTHER_PLACE.exec(words)?.[0]) || '';
}
