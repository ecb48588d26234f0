// The word lists. Each entry is a regular expression over a page's text.
import { anyOf, endingIn, startingWith, wordsIn } from './wordPatterns';

/** The verbs with which a provision points to another law. */
export const REFERRING_VERB = anyOf('依照 按照 参照 适用 违反 符合 遵守');

export const CITING_VERB = anyOf(`
  ${REFERRING_VERB} 根据 依据 遵[照循] 对照 引用 援引 违背 触犯 属于 构成 履行 承担 对于 基于 结合 参见 详见 参考
  请问 查询 查看 查找 查阅 搜索 打开 看看 一下 [理了]解 解读 学习 对应 相当于 知道 认为 [按见查搜依找]
`);

const CITING_WORD = anyOf(`
  [^a-z0-9一-鿿] ${CITING_VERB} 以及 或者 [该本同]法 帮我 规定 条文 法[条律] 内容 原文 全文 什么 怎么 如何 意思
  [的之了和及与或等中是说讲有啥吗呢请看原现] \\b(?:of|the|and|see|under|vs)\\b
`);
const CITING_WORDS = RegExp(`^${CITING_WORD}{0,30}`);

/** Whether some words only cite, or ask for what is cited. */
export const onlyCites = (text: string): boolean =>
  !text.replace(CITING_WORDS, '');

/** A user's question or story, and no document's statement. */
export const ASKS = /[?吗呢]|[怎什]么|我(?![国方司院所])/;

/** Words that lead up to a number and cannot end a document's name. */
export const LINKING_WORD = endingIn(`
  ^ ${CITING_WORD} [而但且并则即如若故因由以据于为从对将把到至跟同比除用提引指写依另还也又再仅只该这那其编章节]
  同时 [此另]外 [因对据为]此 [虽既]然 尽管 无论 如果 那么 [不通经]过 [然随最之]后 首先 其次 接着 尤其 相应地? [上前]述
  包括 主张 满足 具[备有] 涉及 排除 行使 享有 请求 要求 支付 [作超]出 新增 增[加设] 保留 针对 配合 类推 援用 注意
`);

/** The state's name in a title, with the slips that people make in it. */
export const STATE = '中[华国]?人[民名]共和国{0,2}';

/** Laws that are often cited beside ours without 《》, and whose names a notice can therefore give. */
export const OTHER_LAWS = wordsIn(`
  刑法 劳动法 工会法 社会保险法 社保法 劳动争议调解仲裁法 就业促进法 安全生产法 职业病防治法 工伤保险条例
  民事诉讼法 刑事诉讼法 行政诉讼法 民诉法 刑诉法 仲裁法 行政处罚法 行政复议法 治安管理处罚法 国家赔偿法 九民纪要
  食品安全法 食安法 产品质量法 药品管理法 电子商务法 广告法 价格法 旅游法 反不正当竞争法 反垄断法
  网络安全法 网安法 数据安全法 数安法 证券法 保险法 票据法 信托法 海商法 合伙企业法 企业破产法 破产法
  专利法 商标法 著作权法 道路交通安全法 道交法 建筑法 招标投标法 土地管理法 农村土地承包法 城市房地产管理法
  物业管理条例 环境保护法 未成年人保护法 妇女权益保障法 老年人权益保障法 反家庭暴力法
`);

export const ENGLISH_TITLE =
  '\\b(?:gdpr|ccpa|cisg|bgb|gb(?:/t)? ?[\\d-]+|[a-z]+ (?:law(?! on)|act|code|regulations?|rules|interpretations?|measures|provisions|directive|ordinance|convention|contract|agreement))\\b';

/** A known name that is only the end of a longer word or title. */
export const LONGER_WORD = endingIn(`
  [人公农居村移难]民[法总通] [市股网选全便惠]民[总通] [取抵]消法 (?:经济|技术)合同法 集体劳动合同法 金融消费者.{2,4}法 (?:儿童|未成年人)个人信息保护法
  (?:股份|有限|有限责任|上市|外资|国有|独资|合资|控股|集团|一人|商事|证券|保险)公司法 [量缓]刑法
`);

/** After a name, it takes the name's last character into another word: 公司法人, 合同编号. */
export const NEXT_WORD = startingWith(
  '法(?:人(?![格身])|定(?![义金])|[院律务庭官]|规(?![定章])) 编[号码制造写]',
);

/** How the titles of laws and other official documents end. */
export const TITLE_ENDING = endingIn(`
  .法 法典 条例 解释 细则 草案 修正案 [见议审]稿 纪要 公约 条约 协定 批复 通则 .规定 规则 规章 规程 规范 制度 意见 通知
  决定 决议 标准 准则 指引 指南 公告 方案 纲要 新规 答复 解答 复函 安排 判决书? 裁定书? 法规 令 号文? [民刑行]诉 九民 道交
`);

export const NO_TITLE = endingIn(`
  [违合依非不无方说看想做作用算写读叫玩手立执守犯普懂学书语疗减加除于有没变设枉搞]法 (?:^|[^公])司法 最高法
  (?:没有?|什么|啥|想|解决|的|有)办法 (?:怎么|如何|怎样|请|帮我|求|名词)解释
`);

/** Everything up to the last word that is no part of a title. */
export const BEFORE_A_TITLE = RegExp(
  `^(?:.*${CITING_VERB}(?=..))?(?:以及|或者|[了的和及与或在是即但而])*(?=..)`,
);

/** The user's own papers, whose clauses are numbered like articles. */
export const PAPER_ENDING = endingIn(`
  合同(?:书|文本)? 协议书? 合约 契约 规约 约定 章程 手册 守则 (?:规章|管理|考勤)制度 公司规定 条款 保单 遗嘱 须知 政策 声明 附件 清单
  [借欠]条 告示 文件 [诉辩]状 (?:承诺|担保|保证|通知|告知|调解|裁决|认定|确认)[书函]
`);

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
