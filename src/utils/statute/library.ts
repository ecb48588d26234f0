import type { Article, ContentMeta, Law, Statutes, TocNode } from './entities';

export function articleIdOf(lawId: string, number: number): string {
  return `${lawId}-${number}`;
}

function byId<T extends { id: string }>(rows: T[]): Map<string, T> {
  const map = new Map<string, T>();
  rows.forEach(row => map.set(row.id, row));
  return map;
}

/** Articles that may be read only as they are asked for. */
export interface Articles {
  get(id: string): Article | undefined;
  all(): readonly Article[];
}

function held(articles: Article[]): Articles {
  const articleById = byId(articles);
  return { get: id => articleById.get(id), all: () => articles };
}

type Source = Omit<Statutes, 'articles'> & { articles: Article[] | Articles };

/** Look-ups over the loaded statutes. */
export class Library {
  readonly meta: ContentMeta;
  readonly laws: readonly Law[];
  readonly tocNodes: readonly TocNode[];
  private readonly lawById: Map<string, Law>;
  private readonly nodeById: Map<string, TocNode>;
  private readonly source: Articles;
  private citingById?: Map<string, Article[]>;

  constructor({ meta, laws, tocNodes, articles }: Source) {
    this.meta = meta;
    this.laws = laws;
    this.tocNodes = tocNodes;
    this.lawById = byId(laws);
    this.nodeById = byId(tocNodes);
    this.source = Array.isArray(articles) ? held(articles) : articles;
  }

  /** Reads every article, so a launch must not ask for it. */
  get articles(): readonly Article[] {
    return this.source.all();
  }

  law(id: string): Law | undefined {
    return this.lawById.get(id);
  }

  node(id: string): TocNode | undefined {
    return this.nodeById.get(id);
  }

  article(id: string): Article | undefined {
    return this.source.get(id);
  }

  articleByNumber(lawId: string, number: number): Article | undefined {
    return this.article(articleIdOf(lawId, number));
  }

  lawOf({ lawId }: { lawId: string }): Law {
    const law = this.law(lawId);
    if (!law) throw new Error(`The library lacks the law ${lawId}`);
    return law;
  }

  /** 民法典第一条 */
  nameOf(article: Article): string {
    return this.lawOf(article).shortTitle + article.label;
  }

  /** The nodes from the law's top level down to this one. */
  pathTo(nodeId: string | null): TocNode[] {
    const node = nodeId === null ? undefined : this.node(nodeId);
    return node ? [...this.pathTo(node.parentId), node] : [];
  }

  /** Ids of the other articles that this one cites, each once. */
  cites(article: Article): string[] {
    const ids = (article.references ?? [])
      .flatMap(reference => ('targets' in reference ? reference.targets : []))
      .map(target => target.articleId);
    return [...new Set(ids)].filter(id => id !== article.id);
  }

  citedBy({ id }: Article): readonly Article[] {
    this.citingById ??= this.indexCitations();
    return this.citingById.get(id) ?? [];
  }

  private indexCitations(): Map<string, Article[]> {
    const citingById = new Map<string, Article[]>();
    for (const article of this.articles.filter(
      ({ references }) => references,
    )) {
      for (const id of this.cites(article)) {
        citingById.set(id, [...(citingById.get(id) ?? []), article]);
      }
    }
    return citingById;
  }
}
