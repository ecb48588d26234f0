/** A longer query is a pasted document: it is searched for citations only. */
export const MAX_QUESTION_LENGTH = 500;
export const MAX_DOCUMENT_LENGTH = 50_000;
