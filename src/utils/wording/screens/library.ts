export const libraryWords = {
  library: {
    summary: (laws: number, articles: number, offline: string): string =>
      `${laws} 部法律 · ${articles} 条 · ${offline}`,
    offlineCopy: {
      complete: '全部离线可读',
      saving: '正在保存离线副本…',
      retrying: '离线副本未存全，将重试',
      unavailable: '此处需联网使用',
    },
    lawFacts: (articles: number, version: string): string =>
      `${articles} 条 · ${version}`,
    continueReading: '继续阅读',
    continueScroll: '接着通读',
    footer: '非官方离线快照，不构成法律意见',
  },
  lawInfo: {
    version: '版本',
    adoptedOn: '本版本通过日期',
    effectiveOn: '本版本施行日期',
    articleCount: '条文数',
    articles: (count: number): string => `${count} 条`,
    retrievedOn: '获取日期',
    source: '来源',
    link: '来源链接',
    summary: '内容摘要',
    history: '制定与修改',
    aids: '阅读辅助',
    aidsNote:
      '条号后的小标题、专题、指向定义和所援用规定的链接、“一起看”、新旧条号的对应和指向其他法律的提示，均由模型编写，仅供参考，不是法律的组成部分。页边的款号也是本应用所加。所提示的其他法律，以2027年1月2日现行有效的目录为准。',
    snapshot: (date: string): string =>
      `本文本是获取于${date}的离线快照，可能未反映此后的修订，请以官方现行文本为准。`,
    confirm: '在浏览器中打开来源链接？',
    confirmHint: '将离开本应用，且需要联网。',
    open: '打开',
  },
} as const;
