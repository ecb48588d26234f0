import { openStore, type Attempt } from '../src/store/openStore';
import { Toasts } from '../src/store/toasts';
import { createTestEnvironment, type TestEnvironment } from './environment';
import { statutes } from './statutes';

/** Lets every write that is not held run to its end. */
export function settle() {
  return new Promise<void>(resolve => setImmediate(resolve));
}

/** Keeps the failures that a test causes out of its output, and returns what was logged. */
export function muteLog() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}

/** Stops the clock for deadlines, and leaves `settle` working. */
export function holdTimers() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
}

/** Starts the store without React. */
export async function launch(
  overrides: Partial<TestEnvironment> = {},
  attempt: Attempt = {},
) {
  muteLog();
  const environment = createTestEnvironment(overrides);
  const toasts = new Toasts();
  const store = await openStore(environment, toasts, attempt);
  store.followOtherTabs();
  return {
    ...environment,
    ...store,
    toasts,
    favoriteIds: () =>
      store.records.favorites.shown.get().map(row => row.articleId),
    /** Dismisses every toast in turn, and returns their messages. */
    readToasts() {
      const messages = [];
      for (let toast; (toast = toasts.current.get());) {
        messages.push(toast.message);
        toasts.dismiss(toast.id);
      }
      return messages;
    },
  };
}

/** An invented library of numbered placeholders, such as `inventStatutes({ company: 3 })`. */
export function inventStatutes(
  articleCounts: Record<string, number>,
  contentVersion = 'invented-1',
) {
  const laws = Object.entries(articleCounts).map(([id, articleCount], i) => ({
    ...statutes.laws[0]!,
    id,
    articleCount,
    order: i + 1,
  }));
  const articles = laws.flatMap(law =>
    Array.from({ length: law.articleCount }, (_, index) => ({
      id: `${law.id}-${index + 1}`,
      lawId: law.id,
      number: index + 1,
      label: `第${index + 1}条`,
      tocNodeId: `${law.id}-toc-1`,
      text: `虚构条文${index + 1}。`,
      searchText: `虚构条文${index + 1}`,
    })),
  );
  const meta = {
    contentVersion,
    totalArticles: articles.length,
    isSample: true,
    variants: { traditional: '', simplified: '' },
  };
  return { meta, laws, tocNodes: [], articles };
}

/** One law with these articles, under a content version of its own. */
export function inventEdition(lawId: string, texts: string[]) {
  const content = inventStatutes({ [lawId]: texts.length }, texts.join());
  content.articles.forEach((article, at) => (article.text = texts[at]!));
  return content;
}
