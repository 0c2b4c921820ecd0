const MAX_QUOTED_LENGTH = 40;

/** A cell that cannot be read. The message is in the user's words. */
export class CellError extends Error {}

/** Quotes a cell's text for a message, without the characters that PostgreSQL cannot store. */
export function quoteText(text: string): string {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `“${removeUnstorableCharacters(excerpt)}”`;
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}
