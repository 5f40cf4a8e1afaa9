import {
  configure,
  Reader,
  Uint8ArrayReader,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-no-worker.js';

// A phone has neither workers nor a native codec. Small chunks keep each step on its one thread short.
configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: 16 * 1024 });

const FASTEST_LEVEL = 1;

class RangeReader extends Reader {
  constructor(file) {
    super();
    this.size = file.size;
    this.readUint8Array = (offset, length) =>
      file.read(offset, Math.min(length, file.size - offset));
  }
}

async function unpack(entry, onChunk) {
  const hasEnough = new Error('The rest of the entry is not wanted');
  let length = 0;
  const sink = new WritableStream({
    async write(chunk) {
      length += chunk.length;
      if (length > entry.uncompressedSize) throw new Error('The entry is larger than it says');
      if ((await onChunk(chunk)) === 'stop') throw hasEnough;
    },
  });
  await entry.getData(sink, { checkSignature: true, preventClose: true }).catch((error) => {
    if (error !== hasEnough) throw error;
  });
}

/**
 * The files in a zip that is given as `{ size, read(offset, length) }`, each as
 * `{ path, size, isLocked, stream(onChunk) }`. A stream ends early if `onChunk` gives 'stop'.
 */
export async function listZip(file) {
  const entries = await new ZipReader(new RangeReader(file)).getEntries();
  return entries
    .filter((entry) => !entry.directory)
    .map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      isLocked: entry.encrypted,
      stream: (onChunk) => unpack(entry, onChunk),
    }));
}

function streamOf(pieces, onProgress) {
  const encoder = new TextEncoder();
  let sent = 0;
  return new ReadableStream({
    async pull(controller) {
      await onProgress(sent / pieces.length);
      if (sent === pieces.length) controller.close();
      else controller.enqueue(encoder.encode(pieces[sent++]));
    },
  });
}

/** A zip whose bytes go to `write(chunk)` as its files are added, one at a time. */
export function createZip(write) {
  const zip = new ZipWriter(new WritableStream({ write: (chunk) => write(chunk) }));
  return {
    // Left to itself, the library marks a text of unknown length as Zip64, which some tools refuse.
    addText: (path, pieces, onProgress) =>
      zip.add(path, streamOf(pieces, onProgress), { level: FASTEST_LEVEL, zip64: false }),
    /** For what is compressed already. */
    addBytes: (path, bytes) => zip.add(path, new Uint8ArrayReader(bytes), { level: 0 }),
    close: () => zip.close(),
  };
}
