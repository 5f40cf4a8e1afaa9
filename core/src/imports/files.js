import { isProblem } from '../problems/index.js';
import { listZip } from '../zip/index.js';
import { IMPORT_LIMITS } from './limits.js';
import { Skip } from './Skip.js';

const CHUNK_BYTES = 128 * 1024;
const OS_METADATA_FILE = /(^|\/)(__MACOSX\/|\.[^/]+$)/;
// Excel, OpenDocument and Numbers files are zips too.
const INSIDE_A_WORKBOOK = /^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;
const PHOTO = /\.jpe?g$/i;

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;
export const isPhoto = ({ name }) => PHOTO.test(name);
export const photoIdOf = ({ name }) => name.replace(PHOTO, '');

function refuseAsDamaged(cause) {
  const isExpected = cause instanceof Skip || isProblem(cause);
  throw isExpected ? cause : new Skip('damagedFile', undefined, { cause });
}

async function unzip(zip) {
  if (zip.size > IMPORT_LIMITS.zipBytes) throw new Skip('zipTooLarge');
  const entries = await listZip(zip).catch(refuseAsDamaged);
  if (entries.some(({ isLocked }) => isLocked)) throw new Skip('lockedZip');
  if (entries.some(({ path }) => INSIDE_A_WORKBOOK.test(path))) throw new Skip('workbook');

  const files = entries
    .filter(({ path }) => !OS_METADATA_FILE.test(path))
    .map(({ path, size, stream }) => ({
      name: path.split('/').at(-1),
      size,
      stream: (onChunk) => stream(onChunk).catch(refuseAsDamaged),
    }));
  if (files.length === 0) throw new Skip('emptyFile');
  const unpacked = files.reduce((sum, file) => sum + (isPhoto(file) ? 0 : file.size), 0);
  if (unpacked > IMPORT_LIMITS.unpackedBytes) throw new Skip('zipTooLarge');
  return files;
}

async function streamPicked({ size, read }, onChunk) {
  for (let at = 0; at < size; at += CHUNK_BYTES) {
    const chunk = await read(at, Math.min(CHUNK_BYTES, size - at)).catch(refuseAsDamaged);
    if ((await onChunk(chunk)) === 'stop') return;
  }
}

/** The first `length` bytes of a file, or all of them. */
export async function readBytes({ size, stream }, length = size) {
  const bytes = new Uint8Array(Math.min(length, size));
  let filled = 0;
  await stream((chunk) => {
    bytes.set(chunk.subarray(0, bytes.length - filled), filled);
    filled += chunk.length;
    return filled > bytes.length && 'stop';
  });
  return bytes;
}

/** A picked file, or those inside it if it is a zip, as `{ name, size, stream(onChunk) }`. */
export async function openPicked(picked) {
  const file = { ...picked, stream: (onChunk) => streamPicked(picked, onChunk) };
  return isZip(await readBytes(file, 4)) ? unzip(picked) : [file];
}
