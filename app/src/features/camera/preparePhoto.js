import { MAX_PHOTO_BYTES } from '@demilune/core/input';
import { Problem } from '@demilune/core/problems';
import { keepPhoto } from '@/storage';
import { deleteTempFile, openImage, writeJpeg } from './images';

const LONG_SIDE = { label: 2000, panel: 2000, meal: 1280 };
const QUALITY = 0.8;

const scaled = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

async function compressToLimit(image, scale) {
  const { uri, bytes } = await writeJpeg(image, scaled(image, scale), QUALITY);
  if (bytes <= MAX_PHOTO_BYTES) return uri;
  deleteTempFile(uri);
  // A JPEG's size goes roughly with its area. Aiming a little under makes one more try enough.
  return compressToLimit(image, scale * Math.sqrt(MAX_PHOTO_BYTES / bytes) * 0.97);
}

/** Keeps an upright copy of a photo, small enough to upload and with no EXIF. Gives its `photoId`. */
export async function preparePhoto(uri, purpose) {
  let image, jpeg;
  try {
    image = await openImage(uri).catch((cause) => {
      throw new Problem('notAnImage', {}, { cause });
    });
    const longSide = Math.max(image.width, image.height);
    jpeg = await compressToLimit(image, Math.min(1, LONG_SIDE[purpose] / longSide));
    return await keepPhoto(jpeg);
  } finally {
    image?.release();
    [uri, jpeg].filter(Boolean).forEach(deleteTempFile);
  }
}
