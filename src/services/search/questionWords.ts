function anyOf(words: string): RegExp {
  const longestFirst = words
    .trim()
    .split(/\s+/)
    .sort((a, b) => b.length - a.length);
  return new RegExp(longestFirst.join('|'), 'g');
}

/** Words that frame a topic as a question or a ruling, and say nothing about which article answers it. */
export const QUESTION_WORD = anyOf(`
  请问一下 请问 想问一下 想问 问一下 咨询一下 你好 您好 在吗 谢谢你 谢谢 求助
  该怎么办 怎么办 怎么样 怎么 怎样 咋办 咋 如何 为什么 什么是 是什么 什么 啥 有哪些 哪些 到底 究竟
  是不是 能不能 可不可以 有没有 要不要 需不需要 算不算 该不该 会不会 是否 能否 可否 应否
  了吗 吗 呢 啊 呀 嘛 我们 我
  本院认为 法院认为 本院 经审理 查明 综上所述 综上 据此 依照 依据 根据 之规定 判决如下 裁定如下 如下 原告 被告
`);

const NUMBER = '[0-9零一二两三四五六七八九十百千万几半]+多?';

/**
 * Amounts, and what can be asked of any subject: how long, how much, on what terms and at what penalty.
 * They choose among the articles on a subject, and are no subject themselves.
 */
export const ASPECT_WORD = anyOf(`
  ${NUMBER}(?:块钱|[元块万千年天日号]|个?月) [百一-九十]+分之${NUMBER}
  一共 总共 多少钱 多少天 多少年 多少 多长时间 多久 最长 最多 最高 最低 时间 期限 有效期 上限
  处罚 罚款 后果 违法 犯法 合法 法律 规定 司法解释 标准 条件 流程 手续 办理 申请 计算 区别 意思
  可以 应该 需要 要求 情况 问题 处理 认定
`);
