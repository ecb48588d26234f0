import { contentsWords } from './screens/contents';
import { libraryWords } from './screens/library';
import { readerWords } from './screens/reader';
import { recordsWords } from './screens/records';
import { searchWords } from './screens/search';
import { shellWords } from './screens/shell';

export const ui = {
  appName: '离线法条',
  back: '返回',
  close: '关闭',
  cancel: '取消',
  clear: '清空',
  retry: '重试',
  toLibrary: '返回法库',
  toast: '提示',
  closeToast: '关闭提示',
  sampleBanner: '示例数据：内容纯属虚构，不是真实法律',
  tabs: {
    label: '主导航',
    library: '法库',
    search: '搜索',
    favorites: '收藏',
    recent: '最近',
  },
  ...contentsWords,
  ...libraryWords,
  ...readerWords,
  ...recordsWords,
  ...searchWords,
  ...shellWords,
} as const;
