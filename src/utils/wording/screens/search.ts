export const searchWords = {
  search: {
    field: '搜索法条',
    placeholder: '关键词、条号或问题',
    clearField: '清除输入',
    filter: '按法律筛选',
    all: '全部',
    spokenCount: (count: number): string => `${count}条结果`,
    direct: '条号直达',
    openTogether: '一起打开',
    favoriteAll: '全部收藏',
    best: '最相关',
    laws: '法律',
    contents: '目录',
    articles: '条文',
    related: '相关条文',
    topic: (title: string): string => `专题 · ${title}`,
    notOurs: '未收录',
    nearTopics: '相近的专题',
    more: '更多可能相关的条文',
    relatedCaveat: '近似匹配，不构成法律意见。',
    shownAbove: (name: string): string => `${name}已列在上方`,
    elsewhere: (titles: string[], hasRows: boolean): string =>
      `这个问题${hasRows ? '还涉及' : '主要见'}${titles.map(title => `《${title.replace(/《/g, '〈').replace(/》/g, '〉')}》`).join('')}`,
    notHeld: (hasRows: boolean): string =>
      hasRows
        ? '本应用未收录，下列条文可能只回答一部分。'
        : '本应用未收录，可在国家法律法规数据库查阅。',
    searchedInstead: (query: string): string => `已按“${query}”搜索`,
    relatedWord: (typed: string, word: string): string =>
      `相关词：“${word}”。它与“${typed}”读音相近，含义不同。`,
    within: (titles: string[]): string => `只在${titles.join('、')}中搜索`,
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
    tryOut: (query: string): string => `搜索“${query}”`,
    examplesTitle: '可以这样搜',
    examples: [
      ['民法典1077', '条号'],
      ['试用期', '关键词'],
      ['房东不退押金怎么办', '问题'],
      ['合同法第52条', '旧法'],
      ['weiyuejin', '拼音'],
      ['劳动合同法39-48、87', '多条'],
    ],
    topicsTitle: '按专题找',
    pasteHint: '也可以粘贴整份判决书或收藏清单，找出其中引用的条文。',
    loading: '正在准备搜索',
    failed: '搜索暂时无法使用',
    failedHint: '搜索数据未能载入。仍可在法库中按目录或条号查找。',
  },
} as const;
