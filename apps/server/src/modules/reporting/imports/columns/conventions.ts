/** Parses text under one regional convention. Returns undefined if the text is not valid in it. */
type ConventionParser<Value> = (text: string) => Value | undefined;

/**
 * Returns a function that lists the distinct values of a text under two conventions. Where they disagree, it applies the
 * convention that `columnTexts` prove. It returns both values if the column proves neither, or both.
 */
export function createConventionResolver<Value>(
  columnTexts: string[],
  parsers: [ConventionParser<Value>, ConventionParser<Value>],
): (text: string) => Value[] {
  const listValidParsers = (text: string) => parsers.filter((parseText) => parseText(text) !== undefined);
  const provenParsers = new Set(
    columnTexts.map(listValidParsers).flatMap((validParsers) => (validParsers.length === 1 ? validParsers : [])),
  );
  const applicableParsers = provenParsers.size === 1 ? [...provenParsers] : parsers;
  return (text) => {
    const values = applicableParsers.map((parseText) => parseText(text));
    return [...new Set(values.filter((value) => value !== undefined))];
  };
}

// Arabic-Indic, Persian, Devanagari, Bengali and Thai.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

export function convertToAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => {
    const offsets = ZERO_CODE_POINTS.map((zeroCodePoint) => digit.charCodeAt(0) - zeroCodePoint);
    return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? digit);
  });
}
