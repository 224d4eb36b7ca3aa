import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns CHROMIUM_PATH, or the Chromium executable on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
