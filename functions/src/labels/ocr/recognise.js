import sharp from 'sharp';

// The detector pads anything else to a multiple of this, which would move the photo's edges.
const TILE = 32;

// ONNX's arena keeps the largest block it ever needed, which doubles the peak memory.
const ONNX_OPTIONS = { enableCpuMemArena: false, enableMemPattern: false, intraOpNumThreads: 2 };

let engine;

async function loadEngine() {
  const { default: Ocr } = await import('@gutenye/ocr-node');
  return Ocr.create({ onnxOptions: ONNX_OPTIONS });
}

const tiled = (length) => Math.max(1, Math.round(length / TILE)) * TILE;

function lineFrom(text, confidence, corners) {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  return {
    // The model also knows Chinese, and sees full-width commas and stray characters in specks.
    text: text
      .normalize('NFKC')
      .replace(/\p{Script=Han}/gu, ' ')
      .trim(),
    confidence,
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
    middle: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    height: (bottomLeft.y - topLeft.y + bottomRight.y - topRight.y) / 2,
    slope: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
}

/**
 * Reads a picture once, scaled to `megapixels` and widened `stretch` times, since narrow type loses
 * letters otherwise. Gives its lines from top to bottom, measured in the picture's own pixels.
 */
export async function recognise({ data, info }, { megapixels, stretch }) {
  const shape = (stretch * info.width) / info.height;
  const width = tiled(Math.sqrt(megapixels * 1e6 * shape));
  const height = tiled(Math.sqrt((megapixels * 1e6) / shape));
  const page = await sharp(data, { raw: info })
    .resize(width, height, { fit: 'fill' })
    .png({ compressionLevel: 0 })
    .toBuffer();

  engine ??= loadEngine();
  const lines = await (await engine).detect(page);
  const inPicture = ([x, y]) => ({ x: (x * info.width) / width, y: (y * info.height) / height });
  return lines
    .map(({ text, mean, box }) => lineFrom(text, mean, box.map(inPicture)))
    .sort((a, b) => a.middle - b.middle);
}
