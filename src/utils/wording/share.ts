export const shareWording = {
  favoritesTitle: '我在“离线法条”的收藏：',
  howFavoritesMove:
    '收藏只存在本机，不会备份。换手机后，把这段文字整段粘贴到“搜索”，再点“全部收藏”。',
};
