import { buffer as readBuffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { MAX_INFLATED_BYTES, WorkbookError } from './sheet.ts';

// An encrypted workbook and an Excel 97 workbook are both compound files instead of ZIP archives.
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

export interface ArchivePart {
  path: string;
  content: Buffer;
}

/** Inflates the XML parts of a workbook. yauzl fails on an entry that exceeds its declared size. */
export async function readXmlParts(bytes: Buffer): Promise<ArchivePart[]> {
  if (bytes.subarray(0, COMPOUND_FILE_SIGNATURE.length).equals(COMPOUND_FILE_SIGNATURE)) {
    throw new WorkbookError(bytes.includes(ENCRYPTED_STREAM_NAME) ? 'workbook_password_protected' : 'not_xlsx');
  }
  const archive = await yauzl.fromBufferPromise(bytes);
  const entries = await Array.fromAsync(archive.eachEntry());
  if (!entries.some((entry) => /(^|\/)workbook\d*\.xml$/i.test(entry.fileName))) {
    throw new WorkbookError('not_xlsx');
  }
  if (entries.reduce((totalBytes, entry) => totalBytes + entry.uncompressedSize, 0) > MAX_INFLATED_BYTES) {
    throw new WorkbookError('workbook_too_large');
  }

  const parts: ArchivePart[] = [];
  for (const entry of entries.filter(({ fileName }) => /\.(xml|rels|vml)$/i.test(fileName))) {
    parts.push({ path: entry.fileName, content: await readBuffer(await archive.openReadStreamPromise(entry)) });
  }
  return parts;
}

/** Scans a worksheet's XML, without parsing it, for more than `maxRowCount` rows that have a value. */
export function exceedsRowCount({ path, content }: ArchivePart, maxRowCount: number): boolean {
  if (!path.includes('worksheets/')) {
    return false;
  }
  let rowCount = 0;
  let hasValue = false;
  for (const [, rowEndTag] of content.toString('latin1').matchAll(/(<\/(?:\w+:)?row>)|[^>]<\/(?:\w+:)?[vt]>/g)) {
    if (rowEndTag && hasValue && ++rowCount > maxRowCount) {
      return true;
    }
    hasValue = !rowEndTag;
  }
  return false;
}
