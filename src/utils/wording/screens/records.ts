export const recordsWords = {
  unknownTime: '日期不详',
  unreadableHint:
    '本机存储暂时不可用，已保存的内容未被改动。重新打开应用可以再试。',
  favorites: {
    empty: '暂无收藏',
    emptyHint: '阅读时点按星标，条文就会保存在这里。',
    unreadable: '无法读取收藏',
    toLibrary: '去法库',
    shareAll: '分享全部',
    savedOn: (date: string): string => `收藏于 ${date}`,
  },
  recent: {
    title: '最近阅读',
    empty: '暂无阅读记录',
    emptyHint: '读过的条文会按时间列在这里。',
    unreadable: '无法读取阅读记录',
    clear: '清空阅读记录',
    confirm: '清空阅读记录？',
    confirmHint: '收藏和各部法律的阅读进度会保留。',
  },
} as const;
