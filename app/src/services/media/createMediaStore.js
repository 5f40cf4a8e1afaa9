/** The app half of MediaStore, over any `call(name, data)` that reaches the photo functions. */
export const createMediaStore = ({ call, readBase64 }) => ({
  async put(uri, { photoId, imported }) {
    const { photoKey } = await call('putPhoto', { photoId, imported, jpeg: await readBase64(uri) });
    return photoKey;
  },

  // Photos are served only with her token, so there is no address to hand to an image.
  async url(photoKey) {
    const { jpeg } = await call('getPhoto', { photoKey });
    return `data:image/jpeg;base64,${jpeg}`;
  },

  async remove(photoKey) {
    await call('removePhoto', { photoKey });
  },
});
