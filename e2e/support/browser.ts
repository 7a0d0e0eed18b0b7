import which from 'which';

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1440, height: 900 } };

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // A made-up camera and software WebGL, since a test machine has neither a webcam nor a GPU.
  args: [
    '--use-fake-device-for-media-stream',
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
  ],
};
