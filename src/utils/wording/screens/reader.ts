export const readerWords = {
  reader: {
    breadcrumb: '所在位置',
    showInContents: (title: string): string => `${title}，在目录中查看`,
    versioned: (title: string, version: string): string =>
      `${title}（${version}）`,
    favorite: '收藏',
    unfavorite: '取消收藏',
    copy: '复制',
    share: '分享',
    previous: '上一条',
    next: '下一条',
    position: (number: number, total: number): string => `${number} / ${total}`,
    companions: {
      title: '一起看',
      topic: (title: string): string => `专题：${title}`,
      number: (number: number): string => `第${number}条`,
      cites: '引用本条',
      borrows: '援用本条',
      more: (count: number): string =>
        count > 0 ? `更多 ${count} 条` : '更多',
      fewer: '收起',
    },
    pointedAt: (pinpoints: string): string => `已标出${pinpoints}`,
    citedText: '条文预览',
    definitionOf: (term: string): string => `“${term}”的含义`,
    open: '打开',
    readOn: '从本条起通读',
    textSize: {
      title: '字号',
      smaller: '缩小',
      larger: '放大',
      name: (size: number): string =>
        size === 1 ? '跟随系统' : `${Math.round(size * 100)}%`,
    },
    opensAlone: '单独打开本条',
    current: '当前条文',
    isFavorite: '已收藏',
    marked: {
      cited: (words: string): string => `所引部分：${words}`,
      citing: (words: string): string => `（引用处：${words}）`,
      added: (words: string): string => `（新增：${words}，新增结束）`,
      removed: (words: string): string => `（删去：${words}，删去结束）`,
    },
    quoting: {
      close: '退出引用',
      whole: '全条',
      howToPick: '点选款、项',
      picked: (paragraphs: number, items: number): string =>
        `已选${paragraphs ? ` ${paragraphs} 款` : ''}${items ? ` ${items} 项` : ''}`,
      form: '格式',
      preview: '预览',
      nothing: '点选条文，或其中的款、项',
      cut: (start: string, length: number): string =>
        `${start}\n（预览到此为止，共 ${length} 字）`,
    },
  },
} as const;
