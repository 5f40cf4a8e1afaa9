import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** From the next load of the page, the camera is allowed and sees one of dev/samples. */
export async function pointCameraAt(page, sample) {
  const jpeg = await readFile(join(import.meta.dirname, '../../dev/samples', sample));
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(
    (source) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: source });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
          width: image.width,
          height: image.height,
        });
        const stream = canvas.captureStream();
        // The app mirrors any camera that does not say it faces away.
        stream.getTracks()[0].getSettings = () => ({ facingMode: 'environment' });
        // A canvas sends a frame only when it is drawn on.
        const timer = setInterval(() => {
          if (stream.active) canvas.getContext('2d').drawImage(image, 0, 0);
          else clearInterval(timer);
        }, 200);
        return stream;
      };
    },
    `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  );
}
