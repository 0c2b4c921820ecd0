export { buildDraft, findRepeatedDoc, insertDraft, type DraftLine } from './drafts.ts';
export { buildPostingEntries, buildVoidEntries } from './journal-entries.ts';
export { postNewDoc } from './post-stock-doc.ts';
export { getStockDoc } from './read-stock-docs.ts';
export type { StockDocRecord } from './records.ts';
export { stockDocsModule } from './routes.ts';
