export const scrollWords = {
  setTitle: (count: number): string => `共 ${count} 条`,
  shareSet: (count: number): string => `分享 ${count} 条`,
  lawVersion: (title: string, version: string): string =>
    `${title} · ${version}`,
  spokenPlace: (nth: number, total: number): string =>
    `${total}条中的第${nth}条`,
  end: '全文完',
  find: {
    title: '查找',
    field: '查找字词',
    close: '关闭查找',
    scope: '查找范围',
    law: '本法',
    chapter: '本章',
    periods: '期限',
    allPeriods: '所有期限',
    previous: '上一处',
    next: '下一处',
    none: '未找到',
    match: (nth: number, total: number): string => `${nth} / ${total} 处`,
    spokenMatch: (nth: number, total: number): string =>
      `第${nth}处，共${total}处`,
  },
  select: {
    title: '选择',
    close: '退出选择',
    count: (count: number): string => `已选 ${count} 条`,
    all: '全选',
    none: '全不选',
    favorite: '收藏所选条文',
  },
} as const;
