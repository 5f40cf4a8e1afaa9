// A browser has no home screen. The phones have homeScreen.ios.js and homeScreen.android.js.
export const homeScreen = { show: async () => {} };
