function failed(cause: string): { title: string; hint: string } {
  return { title: '法条载入失败', hint: `${cause}收藏和阅读记录未被改动。` };
}

export const shellWords = {
  startup: {
    loading: '正在载入法条…',
    readOnly: '仅阅读',
    failures: {
      slow: {
        title: '法条仍在载入',
        hint: '本机存储或网络响应很慢。可以继续等待、重试，或仅阅读而不保存。',
      },
      bundle: failed('未能读取法条文件。首次打开网页需要联网，请检查后重试。'),
      full: failed('设备存储空间不足。请清理后重试，或仅阅读而不保存。'),
      blocked: failed(
        '浏览器禁止本站保存数据。请在设置中允许后重试，或仅阅读而不保存。',
      ),
      unsupported: failed(
        '此浏览器不支持本地存储。请换用其他浏览器，或仅阅读而不保存。',
      ),
      other: failed('无法读写本机存储。请重试，或仅阅读而不保存。'),
    },
  },
  nothingOpen: '从左侧的列表打开条文',
  details: '详情',
  readOnlyBanner: '仅阅读：收藏、进度和记录都不会保存',
  homeScreenAdvice:
    '七天未访问，Safari 可能清除收藏和阅读记录。请在“共享”菜单中选择“添加到主屏幕”，以后从那里打开。',
  closeAdvice: '关闭建议',
  articleChanges: {
    title: '法条已更新',
    intro:
      '你收藏或读过的条文有变动。条号改变的，收藏、进度和阅读记录已随原文移到新条号。',
    moved: (law: string, from: number, to: number): string =>
      `${law}原第${from}条，现为第${to}条。`,
    gone: (law: string, from: number): string =>
      `${law}原第${from}条没有对应条文，其记录已隐藏，仍保留在本机。`,
    unchecked: (law: string, from: number): string =>
      `${law}第${from}条的旧文本无法读取，请核对是否仍是原来的规定。`,
    droppedLaw: '已不再收录的法律的',
    more: (count: number): string => `另有 ${count} 条变动。`,
    accept: '知道了',
  },
  crash: {
    title: '页面出错了',
    hint: '收藏和阅读记录不受影响。',
  },
  notFound: {
    title: '未找到该页面',
    hint: '链接可能有误，或所指的法律、条文未被收录。',
  },
  disclaimer: {
    title: '免责声明',
    accept: '我已了解',
    paragraphs: [
      '本应用为非官方工具，不隶属于任何国家机关，不提供法律意见或法律服务。',
      '所载内容是注明日期的本地快照，可能未反映此后的修订。请以现行权威文本为准，具体问题请咨询具备资质的专业人士。',
      '本应用无需账号，不收集任何用户数据。收藏和阅读记录只保存在本设备上。',
    ],
  },
} as const;
