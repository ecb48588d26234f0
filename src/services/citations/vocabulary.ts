// The everyday words around a citation. No law is listed here: a name that we do not hold is known by its shape.

const anyOf = (words: string): string => words.trim().split(/\s+/).join('|');
const endingIn = (words: string): RegExp => new RegExp(`(?:${anyOf(words)})$`);

/** At the start of the text after a number, it makes the number an amount or a rank. */
export const MEASURE = new RegExp(
  `^(?:[a-z]|\\+n|:\\d|\\s*(?:${anyOf(`
    [%‰年月日天周岁倍元块万千百亿名位次号点分成折级期届版种类份家件楼层米斤薪工字问题讲审胎孩]
    人(?!格|身) 个(?!保法|信|人信息) 小时 多 余 以[上下内] 左右 星期 顺[序位] 险 大 条 赔[\\d一三十] 方 者
    [nkw]\\b (?:day|week|month|year|hour|time|percent|yuan|rmb)s?\\b
  `)}))`,
);

const CITING_VERBS = `
  根据 依据 依照 按照 参照 遵照 对照 适用 引用 援引 违反 违背 触犯 符合 属于 关于 对于 基于 结合 参见 详见 参考
  请问 查询 查看 查找 查阅 搜索 打开 看看 一下 理解 解读 学习 对应 相当于 知道 认为 按 见 查 搜 依
`;

export const CITING_VERB = endingIn(CITING_VERBS);

/** Everything up to the last word that cannot be part of a law's name. */
export const BEFORE_A_NAME = new RegExp(
  `^(?:.*(?:${anyOf(CITING_VERBS)})(?=..))?(?:以及|或者|[了的和及与或在是即按原旧])*(?=..)`,
);

/** An ending that cannot qualify the name or the number after it. */
export const LEAD_IN = endingIn(`
  ${CITING_VERBS}
  [的了过着在是和及与或跟同按据照于以由从对把被将即如为有用找看读背问说讲到至而但且并也还又就则若因当那这该此现请吗呢吧啊期]
  或者 加上 比如 另外 其中 此外 同时 然后 所以 构成 满足 违约 遵守 执行 落实 实施 施行 贯彻 颁布 出台 生效 主张 提出 涉及 包括
  新增 增加 增设 明确 专门 部分 修[订正改]后 \\d[年天元倍] 个月 第
  考察 比较 对比 区别 分析 解析 介绍 了解 告诉我 给我 什么 怎么 如何 是否 能否 可以 不受 排除 突破 我们 咱们 国家 中国 我国
`);

/** Another country or jurisdiction, by name or by the way such names end. */
export const PLACE = endingIn(`
  [国州邦岛盟亚尔斯兰克坦尼哥廷圭] 地区 特区 台湾 香港 澳门 港澳 港版 台版 日本 朝鲜 越南 蒙古 印度 缅甸 老挝
  柬埔寨 新加坡 菲律宾 文莱 伊朗 以色列 土耳其 沙特 阿联酋 迪拜 约旦 黎巴嫩 阿富汗 孟加拉 埃及 南非 苏丹 刚果 加纳 瑞士
  瑞典 挪威 丹麦 [意义]大利 奥地利 匈牙利 比利时 卢森堡 西班牙 葡萄牙 希腊 马耳他 苏联 苏俄 普鲁士 罗马 拿破仑 加拿大
  巴西 智利 秘鲁 古巴 巴拿马 委内瑞拉 开曼 百慕大 维京 泽西 特拉华 纽约 安那 [欧澳美非]洲 国外 境外 域外 大清 伪满
  \\b(?:uk|us|usa|eu|hk|bvi|japan|korea|taiwan|macao|macau|germany|france|singapore)
`);

export const NOT_A_PLACE = endingIn(`
  [中我全出回归跨]国 [广杭苏郑福兰贵温常徐泉扬惠柳]州 加盟 青岛 (?:大陆|内地)地区
`);

/** English words that may stand before one of our names or before "Article". */
export const ENGLISH_LEAD_IN = new RegExp(
  `\\b(?:${anyOf(`
    of under see per in and or to by with from on at is was does do about also that cf vs versus what read show find open
    violates? violated breach(?:es|ed)? cites? cited citing applies apply explain compare para paragraph item
  `)})$`,
);

/** Makes a document of the words before it, wherever it stands. The 法 of 违法 and 法院 does not. */
export const DOCUMENT = anyOf(`
  法典 法(?![院律定人官庭务国理学考条]|规(?!定)) 条例 解释(?!一?下) 细则 草案 修正案 [见议审]稿 纪要 公约 条约 章程
  批复 手册 守则 》
  \\b(?:laws?|act|code|regulations?|rules|interpretations?|measures|provisions|draft|directive|ordinance|constitution)\\b
  \\b(?:gdpr|ccpa|[b-df-hj-np-tv-xz]{3,4})\\b
`);

export const NOT_A_DOCUMENT = endingIn(`
  [违合依非不无方说看想做作用算写读叫玩手立执守犯普懂学书语疗减加除合于有没变设枉]法 (?:^|[^公])司法 最高法
  (?:没有?|什么|啥|想|解决|的|有)办法 (?:怎么|如何|怎样|请|帮我|求|的|名词)解释 \\b(?:prc|pls|rmb|www|pdf)
`);

/** Makes a document only directly before a number: 合同第5条, but not 解除合同，第39条. */
export const DOCUMENT_BEFORE_NUMBER = endingIn(`
  通则 合同书? 约定 协议书? 合约 契约 规定 规则 规章 规程 规范 规约 制度 办法 意见 通知 决定 决议 标准 准则 指引 指南 政策 条款 须知
  声明 公告 方案 纲要 答复 解答 解释 判决书? 裁定书? 保单 遗嘱 附件 清单 法规 法律 令 号文?
`);

/** The user's own papers, whose clauses are numbered like articles. */
export const PRIVATE_DOCUMENT = endingIn(
  '合同书? 协议书? 合约 契约 约定 章程 手册 守则 规章制度 公司规定 条款 保单 遗嘱 须知',
);

/** Words that point back at the law named last. */
export const POINTERS = [
  {
    to: 'same',
    pattern:
      /(?:[该此]|(?:^|[^合])同|(?:^|[^基根日成资文版])本|[上前]述|这部)法典?$/,
  },
  { to: 'current', pattern: /(?:现行|(?:^|[^创])新)法$/ },
  { to: 'former', pattern: /(?:旧|(?:^|[^草])原|(?:^|[^养])老)法$/ },
] as const;

/** Glued before one of our names, it makes the name of another law: 股份公司法. */
export const NAME_MODIFIER = endingIn(
  '股份 有限 有限责任 上市 外资 外商 国有 独资 合资 控股 集团 一人 商事 证券 保险 集体 金融 网络 儿童 未成年人 敏感',
);

/** After 十条 it makes a count of points, not article 10. */
export const COUNTED_POINTS =
  /^(?:常识|要点|亮点|重点|干货|知识|变化|新规|建议|红线|经验|硬核|必知)/;

/** The state's name in a title, with the slips that people make in it. */
export const STATE = '中[华国]?人[民名]共和国{0,2}';

/** Keeps 公司法人 and 人民法院 from naming a law. */
export const NOT_AFTER_A_NAME =
  '(?!人(?![格身])|定(?!义)|[院律务庭官]|规(?!定))';
