import { readFile } from 'node:fs/promises';

export async function openFromSettings(app, row) {
  await app.button('Settings').click();
  await app.button(new RegExp(`^${row}`)).click();
}

/** Picks texts or bytes, by file name, on the Import screen. */
export const chooseFiles = (app, files) =>
  app.choosePhoto(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
    app.button(/^Choose (other )?files$/),
  );

/** Presses Export on its screen, and gives the zip. */
export async function downloadExport(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button('Export').click(),
  ]);
  return readFile(await download.path());
}
