/** One article by its name, or several by their count. */
function named(names: string[]): string {
  return names.length === 1 ? `：${names[0]}` : ` ${names.length} 条`;
}

export const storeWording = {
  recordNames: {
    favorites: '收藏',
    progress: '阅读进度',
    scrollPlaces: '通读位置',
    recentReads: '阅读记录',
    recentSearches: '搜索记录',
    articleChanges: '条号变动说明',
    appState: '应用设置',
    settings: '字号设置',
  },
  recovered: (name: string): string =>
    `${name}数据有损坏，已恢复可读部分，原始数据仍保留在本机`,
  lost: (name: string): string =>
    `${name}数据已损坏，无法读取，原始数据仍保留在本机`,
  newerFormat: (name: string): string =>
    `${name}由更新版本的应用保存，请升级后查看和修改`,

  addFavoriteFailed: '保存失败，未能收藏',
  removeFavoriteFailed: '保存失败，未能取消收藏',
  recordReadingFailed: '保存失败，未能记录阅读位置',
  clearRecentReadsFailed: '保存失败，未能清空阅读记录',
  rememberSearchFailed: '保存失败，未能记录本次搜索',
  clearRecentSearchesFailed: '保存失败，未能清空搜索记录',
  acceptDisclaimerFailed: '保存失败，下次启动时会再次显示免责声明',
  setTextSizeFailed: '保存失败，未能调整字号',

  favoritesAdded: (count: number): string => `已收藏 ${count} 条`,
  favoritesAlready: '这些条文已在收藏中',
  favoritesRemoved: (names: string[]): string => `已取消收藏${named(names)}`,
  undoFailed: (names: string[]): string =>
    `保存失败，未能恢复收藏${named(names)}`,
  readOnlyFavorites: '仅阅读时不能更改收藏',
  undo: '撤销',

  legacy: {
    unreadable: '旧版收藏无法识别，未能导入，原始数据仍保留在本机',
    postponed: '旧版收藏暂未导入，下次启动时会重试',
  },

  snapshotLine: (retrievedOn: string): string =>
    `—— 离线快照，获取于${retrievedOn}，请以官方现行文本为准`,
  shareFailed: '分享失败，请重试',
  copiedInsteadOfShared: '此浏览器不支持分享，已复制条文',
  copied: '已复制',
  copyFailed: '复制失败，请重试',
  linkFailed: '无法打开链接',
};
