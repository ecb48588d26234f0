/** A law or version that one of ours replaced. Its wording is a separate asset. */
export interface EarlierLaw {
  id: string;
  title: string;
  shortTitle: string;
  versionLabel: string;
  adoptedOn: string;
  /** The id of today's law. */
  replacedBy: string;
  replacedOn: string;
  articleCount: number;
}

/** A cited number of an earlier law, which may be one that the law never had. */
export interface EarlierCitation {
  law: EarlierLaw;
  number: number;
  /** The citation names no version, so it may as well mean today's law of the same name. */
  isAssumed: boolean;
}
