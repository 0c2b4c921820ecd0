export { findRepeatedDoc, insertDraft, type DraftLine } from './drafts.ts';
export { buildPostingEntries, buildVoidEntries } from './journal-entries.ts';
export { completePosting, moveStock } from './post-stock-doc.ts';
export { getStockDoc } from './read-stock-docs.ts';
export type { StockDocRecord } from './records.ts';
export { holdForReview } from './reviews.ts';
export { stockDocsModule } from './routes.ts';
