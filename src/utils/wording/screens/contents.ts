export const contentsWords = {
  contents: {
    heading: '目录',
    about: '关于此版本',
    jumpLabel: '条号',
    jumpPlaceholder: (count: number): string => `条号 1–${count}`,
    jump: '跳转',
    expandAll: '全部展开',
    collapseAll: '全部收起',
    expanded: '已展开',
    collapsed: '已收起',
    level: (depth: number): string => `第${depth + 1}级`,
    read: '通读',
    resumeAt: (way: string, number: number): string => `${way} · 第${number}条`,
  },
} as const;
