import which from 'which';

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // A test pattern takes the place of a camera.
  args: ['--use-fake-device-for-media-stream'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  colorScheme: 'dark',
  // A page that was loaded while offline no longer counts as local to the emulators.
  permissions: ['local-network-access'],
};
