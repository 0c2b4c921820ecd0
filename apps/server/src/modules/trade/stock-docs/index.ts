export { buildDraft, insertDraft, type DraftLine } from './drafts.ts';
export { buildPostingEntries, buildVoidEntries } from './journal-entries.ts';
export { postNewDoc, postStockDoc } from './post-stock-doc.ts';
export { applyDocAccess, getStockDoc, listStockDocs } from './read-stock-docs.ts';
export type { StockDocRecord } from './records.ts';
export { stockDocsModule } from './routes.ts';
export { createStockDoc } from './save-stock-doc.ts';
