export const searchWording = {
  tooShort: '请至少输入 1 个汉字或 2 个字母',
  tooLong: (limit: number): string =>
    `搜索内容不能超过 ${limit} 个字，请删减后再试`,
  citationsOnly: (limit: number): string =>
    `内容超过 ${limit} 个字，只查找其中引用的条文`,
  incompleteFavorites:
    '这份收藏清单不完整，可能缺少部分条文。请重新复制整段文字',
  noWords: '标点和符号不参与搜索，请输入文字或条号',
};
