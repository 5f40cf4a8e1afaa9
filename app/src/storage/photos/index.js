import { useEffect, useState } from 'react';
import { useOnline } from '../../services/network';
import { currentAccount, useOpenAccount } from '../openLog';
import { syncPhotosNow } from '../sync/startSync';

/** Keeps a photo, given as a uri or as bytes, and gives its `photoId`, a new one unless given. */
export const keepPhoto = async (source, photoId) => currentAccount().photos.keep(source, photoId);

/** Uploads a kept photo, and gives its `photoKey`. */
export const uploadPhoto = async (photoId) => currentAccount().photos.upload(photoId);

/** Drops a photo that no record took: from the phone at once, and from the server with retries. */
export async function discardPhoto(photo) {
  await currentAccount().photos.discard(photo);
  syncPhotosNow();
}

/** The uri of the phone's own copy, or else of the server's, which is then kept. */
export const photoUri = async (photo) => currentAccount().photos.uriOf(photo);

/** The same, to show. */
export function usePhotoUri({ photoId, photoKey } = {}) {
  const photos = useOpenAccount((account) => account?.photos);
  const isOnline = useOnline();
  const name = photoId ?? photoKey;
  const [found, setFound] = useState({});

  useEffect(() => {
    if (!photos || !name) return undefined;
    let isCurrent = true;
    const show = (uri) => isCurrent && setFound({ name, uri });
    // A record shows well enough without its photo, which is tried again on reconnecting.
    photos.uriOf({ photoId, photoKey }).then(show, () => show(undefined));
    return () => {
      isCurrent = false;
    };
  }, [photos, name, photoId, photoKey, isOnline]);

  return found.name === name ? found.uri : undefined;
}
