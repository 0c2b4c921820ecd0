import { ApiError } from '@company-manager/contract';
import { PNG } from 'pngjs';

const MAX_PIXEL_COUNT = 4_000_000;
const MIN_INK_DARKNESS = 0.25;
const BYTES_PER_PIXEL = 4;
// Byte offsets of the IHDR chunk's fields in a PNG file.
const HEADER_OFFSETS = { chunkType: 12, width: 16, height: 20, interlaceMethod: 28 };

/** Returns RGBA bytes. */
function decodePixels(pngBytes: Buffer): Buffer {
  // pngjs limits inflation by the last header's dimensions, and not at all for an interlaced image.
  const pixelCount = pngBytes.readUInt32BE(HEADER_OFFSETS.width) * pngBytes.readUInt32BE(HEADER_OFFSETS.height);
  const hasOneHeader = pngBytes.lastIndexOf('IHDR') === HEADER_OFFSETS.chunkType;
  const isInterlaced = pngBytes[HEADER_OFFSETS.interlaceMethod] !== 0;
  if (pixelCount === 0 || pixelCount > MAX_PIXEL_COUNT || !hasOneHeader || isInterlaced) {
    throw new RangeError(`pngBytes must be one non-interlaced image of 1 to ${MAX_PIXEL_COUNT} pixels`);
  }
  return PNG.sync.read(pngBytes).data;
}

function hasInk(pixels: Buffer): boolean {
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const darkestChannel = Math.min(
      pixels.readUInt8(offset),
      pixels.readUInt8(offset + 1),
      pixels.readUInt8(offset + 2),
    );
    const opacity = pixels.readUInt8(offset + 3) / 255;
    if ((1 - darkestChannel / 255) * opacity >= MIN_INK_DARKNESS) {
      return true;
    }
  }
  return false;
}

/** Throws unless `pngBytes` is a valid PNG that is visible on a white page. */
export function requireDrawnSignature(pngBytes: Buffer): void {
  let pixels: Buffer;
  try {
    pixels = decodePixels(pngBytes);
  } catch {
    throw new ApiError('unsupported_file_type', { purpose: 'signature' });
  }
  if (!hasInk(pixels)) {
    throw new ApiError('empty_signature');
  }
}
