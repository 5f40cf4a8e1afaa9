import sharp from 'sharp';

const LONG_SIDE = { label: 2000, meal: 1280 };

/** A photo as the app would upload it for that `purpose`. */
export const asUploaded = (file, purpose) =>
  sharp(file)
    .autoOrient()
    .resize(LONG_SIDE[purpose], LONG_SIDE[purpose], { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer();
