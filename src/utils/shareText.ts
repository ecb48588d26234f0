import type { Article, Law } from './statute/entities';
import { storeWording } from './wording/store';

export function citationOf(law: Law, article: Article): string {
  return `《${law.title}》${article.label}`;
}

export function shareText(law: Law, article: Article): string {
  return [
    citationOf(law, article),
    article.text,
    storeWording.snapshotLine(law.retrievedOn),
  ].join('\n');
}
