import { AxeBuilder } from '@axe-core/playwright';
import {
  expect,
  type Locator,
  type Page,
  type ViewportSize,
} from '@playwright/test';

import { writeOutputFile } from './files';
import type { Phone } from './Phone';

interface Variant {
  name: string;
  colorScheme: 'dark' | 'light';
  viewport: ViewportSize;
  isTextLarge: boolean;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const DARK: Variant = {
  name: 'dark-390',
  colorScheme: 'dark',
  viewport: PHONE_VIEWPORT,
  isTextLarge: false,
};
const LIGHT: Variant = { ...DARK, name: 'light-390', colorScheme: 'light' };
const SMALL: Variant = {
  ...DARK,
  name: 'dark-320',
  viewport: { width: 320, height: 568 },
};
const LARGE_TEXT: Variant = {
  ...DARK,
  name: 'large-text-390',
  isTextLarge: true,
};
const ENGLISH_VARIANTS = [DARK, LIGHT, SMALL, LARGE_TEXT];

const IDLE_FRAME_COUNT = 8;
const IDLE_TIMEOUT_MS = 2000;

/**
 * Writes `<name>.<language>-<variant>.png` for each variant. Languages
 * other than English use the small phone only, where long words overflow first.
 * Each variant has its own layout, so `anchor` is scrolled into view in each.
 */
export async function captureScreen(
  phone: Phone,
  name: string,
  anchor?: Locator,
): Promise<void> {
  const { page, language } = phone;
  await anchor?.waitFor();
  for (const variant of language === 'en' ? ENGLISH_VARIANTS : [SMALL]) {
    const fileName = `${name}.${language}-${variant.name}.png`;
    await applyVariant(phone, variant);
    if (anchor) {
      await anchor.scrollIntoViewIfNeeded();
      await waitUntilIdle(page);
    }
    await writeOutputFile(fileName, await page.screenshot());
    // A soft assertion lets the test write its remaining screens before it fails.
    expect
      .soft(await findSeriousViolations(page), `axe violations in ${fileName}`)
      .toEqual([]);
  }
  await applyVariant(phone, DARK);
}

async function applyVariant(
  phone: Phone,
  { colorScheme, viewport, isTextLarge }: Variant,
): Promise<void> {
  const { page } = phone;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await phone.setConditions({ isTextLarge });
  await waitUntilIdle(page);
}

/** Waits for fonts, images and DOM changes. The timeout allows for endless animations. */
function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ({ frameCount, timeoutMs }) => {
      const deadlineMs = Date.now() + timeoutMs;
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => {
        idleFrameCount = 0;
      });
      observer.observe(document, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      while (idleFrameCount < frameCount && Date.now() < deadlineMs) {
        await new Promise(requestAnimationFrame);
        const isLoaded =
          document.fonts.status === 'loaded' &&
          [...document.images].every(image => image.complete);
        idleFrameCount = isLoaded ? idleFrameCount + 1 : 0;
      }
      observer.disconnect();
    },
    { frameCount: IDLE_FRAME_COUNT, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, so the scan needs no second page to merge results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule concerns a browser's Tab key. Screen readers scroll a native view themselves.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}
