export const shareWording = {
  forms: { quotation: '引文', full: '全文', citation: '仅出处' },
  quotation: (citation: string, words: string): string =>
    `${citation}规定：“${words}”`,
  tooLong: (length: number, limit: number): string =>
    `共 ${length} 字，一次最多能分享 ${limit} 字。可以少选一些、改用复制，或选“仅出处”。`,
  favoritesTitle: '我在“离线法条”的收藏：',
  howFavoritesMove:
    '收藏只存在本机，不会备份。换手机后，把这段文字整段粘贴到“搜索”，再点“全部收藏”。',
};
