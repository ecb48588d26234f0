import dayjs from 'dayjs';
import type { TocNode } from '../statute/entities';

export function formatDate(date: string): string {
  return dayjs(date).format('YYYY年M月D日');
}

export function formatDateTime(time: string): string {
  return dayjs(time).format('YYYY年M月D日 HH:mm');
}

export function articleRange(node: TocNode): string {
  return node.firstArticleNo === node.lastArticleNo
    ? `第${node.firstArticleNo}条`
    : `第${node.firstArticleNo}–${node.lastArticleNo}条`;
}

/** The start of a text on one line, cut by count so that large type wraps instead of clipping. */
export function excerpt(text: string, length: number = 40): string {
  const start = text.slice(0, length).replace(/\n/g, '');
  return text.length > length ? `${start}…` : start;
}

/** Joins the pieces of a spoken label with a pause. */
export function spoken(...pieces: (string | false | undefined)[]): string {
  return pieces.filter(Boolean).join('，');
}

export function counted(title: string, count: number): string {
  return `${title} · ${count}`;
}
