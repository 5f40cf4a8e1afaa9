import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// A decoded photo can take 200 MB, which is too much to leave to the garbage collector.
const render = (context) => context.renderAsync().finally(() => context.release());

/** Decodes a photo, turned upright, to `{ width, height, release }`. */
export const openImage = (uri) => render(ImageManipulator.manipulate(uri));

/** Writes the pixels alone to a temporary JPEG, and gives `{ uri, bytes }`. */
export async function writeJpeg(image, size, quality) {
  const resized = await render(ImageManipulator.manipulate(image).resize(size));
  const { uri } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => resized.release());
  return { uri, bytes: new File(uri).size };
}

/** The camera and the picker hand over a copy in the app's cache, never her original. */
export function deleteTempFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
