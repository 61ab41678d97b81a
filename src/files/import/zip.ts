/**
 * Reads a zip by its central directory, since the headers before each entry can
 * be wrong. fflate reads the directory only to inflate in one step, with no bound.
 */
import { noop } from 'es-toolkit/function';
import { Inflate, ZipPassThrough } from 'fflate';
import type { Task } from '../../lib/task';
import { FileError } from '../fileError';
import { decode } from './decode';
import { checkCount, IMPORT_LIMITS } from './limits';

export interface ZipEntry {
  path: string;
  /** In bytes, once unzipped. */
  size: number;
  crc: number;
  isDeflated: boolean;
  data: Uint8Array;
}

const SIGNATURES = { entry: 0x02014b50, end: 0x06054b50, zip64: 0x07064b50 };
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
/** A field with this value is found in the entry's Zip64 record instead. */
const IN_ZIP64 = 0xffffffff;
/** Small, since one byte of a zip can inflate to a thousand. */
const BYTES_A_STEP = 4096;

const damaged = () =>
  new FileError(
    'This zip is cut off, damaged or has a password. Download it again.',
  );

/** A position outside the zip throws a RangeError, and fflate an error of its own. */
function unlessDamaged<Result>(read: () => Result) {
  try {
    return read();
  } catch (error) {
    throw error instanceof FileError ? error : damaged();
  }
}

/** The offsets are those of PKWARE's APPNOTE, sections 4.3 and 4.5.3. */
function readDirectory(zip: Uint8Array): ZipEntry[] {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);

  let end = zip.length - END_BYTES;
  while (u32(end) !== SIGNATURES.end) {
    if (zip.length - end-- > END_BYTES + MAX_COMMENT_BYTES) {
      throw damaged();
    }
  }
  const end64 = u32(end - 20) === SIGNATURES.zip64 && u32(end - 12);
  const count = end64 ? u32(end64 + 32) : u16(end + 10);
  checkCount(count, IMPORT_LIMITS.zipEntries, 'files inside it');

  let next = end64 ? u32(end64 + 48) : u32(end + 16);
  return Array.from({ length: count }, () => {
    const at = next;
    if (u32(at) !== SIGNATURES.entry) {
      throw damaged();
    }
    const extras = at + 46 + u16(at + 28);
    next = extras + u16(at + 30) + u16(at + 32);
    let zip64 = extras;
    while (zip64 < next && u16(zip64) !== 1) {
      zip64 += 4 + u16(zip64 + 2);
    }
    let widened = 0;
    const [size = 0, packedSize = 0, header = 0] = [24, 20, 42]
      .map(field => u32(at + field))
      .map(value =>
        value === IN_ZIP64 ? u32(zip64 + 4 + 8 * widened++) : value,
      );
    const start = header + 30 + u16(header + 26) + u16(header + 28);
    return {
      // Some Windows tools write backslashes.
      path: decode(zip.subarray(at + 46, extras)).replace(/\\/g, '/'),
      size,
      crc: u32(at + 16),
      isDeflated: u16(at + 10) !== 0,
      data: zip.subarray(start, start + packedSize),
    };
  });
}

export const listZip = (zip: Uint8Array) =>
  unlessDamaged(() => readDirectory(zip));

export function* unzip({
  size,
  crc,
  isDeflated,
  data,
}: ZipEntry): Task<Uint8Array> {
  const bytes = new Uint8Array(size);
  let filled = 0;
  // fflate offers its checksum only as part of writing an entry.
  const checksum = Object.assign(new ZipPassThrough(''), { ondata: noop });
  function take(part: Uint8Array, isLast: boolean) {
    // This throws as soon as an entry outgrows the size that it declared.
    bytes.set(part, filled);
    filled += part.length;
    checksum.push(part, isLast);
  }

  const stream = isDeflated ? new Inflate(take) : { push: take };
  for (let at = 0; at < data.length; at += BYTES_A_STEP) {
    const end = at + BYTES_A_STEP;
    unlessDamaged(() =>
      stream.push(data.subarray(at, end), end >= data.length),
    );
    yield at / data.length;
  }
  if (filled < size || checksum.crc >>> 0 !== crc) {
    throw damaged();
  }
  return bytes;
}
