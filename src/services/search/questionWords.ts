/** Words that make a question of a topic, and say nothing about which article answers it. */
const QUESTION_WORDS = `
  请问 想问 问一下 咨询一下 你好 您好 谢谢 求助
  怎么办 怎么样 怎么 怎样 咋办 咋 如何 为什么 什么是 是什么 什么 啥 有哪些 哪些 哪个 哪里 哪种 哪 多少 多久 多长 谁
  是不是 能不能 可不可以 有没有 要不要 需不需要 算不算 该不该 会不会 是否 能否 可否 应否 可以 能够 应该 需要 还是
  吗 呢 吧 啊 呀 嘛 么 了 我们 我 你 他们 她 这个 这种 这样 那么 一般 到底 究竟
`;

export const QUESTION_WORD = new RegExp(
  QUESTION_WORDS.trim()
    .split(/\s+/)
    .sort((a, b) => b.length - a.length)
    .join('|'),
);
