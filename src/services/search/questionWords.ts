function anyOf(words: string): RegExp {
  const longestFirst = words
    .trim()
    .split(/\s+/)
    .sort((a, b) => b.length - a.length);
  return new RegExp(longestFirst.join('|'));
}

/** Words that make a question of a topic, and say nothing about which article answers it. */
export const QUESTION_WORD = anyOf(`
  请问一下 请问 想问一下 想问 问一下 咨询一下 你好 您好 在吗 谢谢你 谢谢 求助
  该怎么办 怎么办 怎么样 怎么 怎样 咋办 咋 如何 为什么 什么是 是什么 什么 啥 有哪些 哪些 到底 究竟
  是不是 能不能 可不可以 有没有 要不要 需不需要 算不算 该不该 会不会 是否 能否 可否 应否
  了吗 吗 呢 啊 呀 嘛 我们 我
`);

/** Marks of fields of law that the library does not hold: crime, tax, traffic, entry and exit, the state, benefits. */
export const OTHER_FIELD_WORD = anyOf(`
  [^犯]罪 刑 判几年 判多久 拘留 逮捕 立案标准 治安 取保 自首 假释 案底 毒品 贩毒 吸毒
  税 海关 报关
  驾照 驾驶证 违章 扣几分 扣分 年检 限行
  签证 护照 移民 绿卡 国籍 落户 居住证
  宪法 人大代表 行政复议 行政诉讼 公务员 兵役 国际法 公约 许可证
  公积金 报销比例 低保 失业保险 商标注册 注册商标
`);
