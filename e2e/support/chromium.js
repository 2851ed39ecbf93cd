import which from 'which';

/** The system's Chromium: `CHROMIUM_PATH`, or else `chromium` on PATH. */
export const chromiumLaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
