import { chromium, type Browser } from 'playwright-core';
import which from 'which';

import { SetupError } from './SetupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the executable named by `CHROMIUM_PATH`, or the first one on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(path => path !== null);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  // Playwright's SIGINT handler would exit before the caller has cleaned up.
  return chromium.launch({
    executablePath: findChromium(),
    handleSIGINT: false,
  });
}

/** Prints self-contained `html` to A4 pages with no margin and no network access. */
export async function renderHtmlToPdf(
  browser: Browser,
  html: string,
): Promise<Buffer> {
  const page = await browser.newPage({ offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await page.close();
  }
}
