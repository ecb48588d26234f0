export const searchWords = {
  search: {
    field: '搜索法条',
    placeholder: '关键词、条号或问题',
    clearField: '清除输入',
    filter: '按法律筛选',
    all: '全部',
    spokenCount: (count: number): string => `${count}条结果`,
    direct: '条号直达',
    laws: '法律',
    contents: '目录',
    articles: '条文',
    related: '相关条文',
    relatedCaveat: '以下为近似匹配，仅供参考，不构成法律意见。',
    via: (term: string): string => `相关说法：${term}`,
    byStatute: '按条文顺序',
    byRelevance: '按相关度',
    orderSwitch: '按相关度排序',
    shown: (shown: number, total: number): string =>
      `已显示 ${shown} / ${total} 条`,
    nothing: '未找到相关条文',
    onlyTheseLaws: (titles: string[]): string =>
      `本应用只收录${titles.join('、')}这 ${titles.length} 部法律。可以换个说法再试。`,
    filtered: (title: string): string =>
      `当前只在${title}中搜索，可以清除筛选再试。`,
    clearFilter: '清除筛选',
    recent: '最近搜索',
    clearRecent: '清空最近搜索',
    introTitle: '查条文',
    intro:
      '输入关键词（试用期）、条号（民法典1077），或直接写下问题（房东不退押金）。',
    loading: '正在准备搜索',
    failed: '搜索暂时无法使用',
    failedHint: '搜索数据未能载入。仍可在法库中按目录或条号查找。',
  },
} as const;
