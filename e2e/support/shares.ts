import type { Locator, Page } from '@playwright/test';

import type { Share } from '../../dev/phoneStore';

export interface ReceivedShare extends Omit<Share, 'files'> {
  files: { name: string; mime: string; content: Buffer }[];
}

export async function readShare(
  page: Page,
  button: Locator,
): Promise<ReceivedShare> {
  const shareIndex = await page.evaluate(
    () => window.phoneControls.store.getState().shares.length,
  );
  await button.click();
  const shareHandle = await page.waitForFunction(
    index => window.phoneControls.store.getState().shares[index]!,
    shareIndex,
  );
  const { files, ...details } = await shareHandle.evaluate(async share => ({
    ...share,
    files: await Promise.all(
      share.files.map(async file => ({
        name: file.name,
        mime: file.type,
        content: new Uint8Array(await file.arrayBuffer()),
      })),
    ),
  }));
  return {
    ...details,
    files: files.map(file => ({ ...file, content: Buffer.from(file.content) })),
  };
}
