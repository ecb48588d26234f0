export const scrollWords = {
  setTitle: (count: number): string => `共 ${count} 条`,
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
    read: '阅读',
    count: (count: number): string => `已选 ${count} 条`,
    all: '全选',
    none: '全不选',
    favorite: '收藏所选条文',
    share: (count: number): string => `分享 ${count} 条`,
    tooLong: '所选条文太多，无法分享全文',
    excess: (length: number, limit: number): string =>
      `所选条文共 ${length} 字，一次最多能分享 ${limit} 字。可以少选一些，或只分享法律名称和条号。`,
    shareCitations: '仅分享出处',
  },
} as const;
