// In a browser, expo-image-manipulator resizes pixel by pixel in JavaScript, which freezes the page.

export async function openImage(uri) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return { bitmap, width: bitmap.width, height: bitmap.height, release: () => bitmap.close() };
}

export async function writeJpeg({ bitmap }, { width, height }, quality) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would lose dark print on the black that takes its place.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
}

export const deleteTempFile = (uri) => URL.revokeObjectURL(uri);
