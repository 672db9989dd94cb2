import { randomUUID } from 'node:crypto';
import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_PROXY_PATH } from '../../dev/routes';
import { LANGUAGES, type Language } from '../../src/domain/entities/fields';
import { getTranslator } from '../../src/i18n';
import { listPhotoPaths } from './files';
import { Phone } from './Phone';

export { expect };

export interface PhoneOptions {
  language: Language;
  /** The ISO time at which the test starts; the clock then runs. Null for the real time. */
  startTime: string | null;
}

interface PhoneFixtures {
  /** A signed-out phone with empty storage. */
  phone: Phone;
  /** Launches another phone, whose default address is that of `phone`. */
  launchPhone: () => Promise<Phone>;
  /** An address that no other test uses. */
  email: string;
  t: TFunction;
}

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  fr: 'fr-FR',
  de: 'de-DE',
};

export const test = base.extend<PhoneOptions & PhoneFixtures>({
  language: ['en', { option: true }],
  startTime: [null, { option: true }],
  locale: ({ language }, provide) => provide(LOCALES[language]),
  t: ({ language }, provide) => provide(getTranslator(language)),
  email: ({}, provide) =>
    provide(`hello.${randomUUID().slice(0, 6)}@example.com`),

  async launchPhone({ playwright, email, language, startTime }, provide) {
    const clockOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async () => {
      // A temporary profile on disk: an incognito context writes OPFS files several times slower.
      const context = await playwright.chromium.launchPersistentContext('');
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      if (startTime) {
        await shiftServerTime(context, clockOffsetMs);
      }
      const phone = new Phone(await context.newPage(), email, language);
      await phone.relaunchApp();
      await phone.setConditions({ clockOffsetMs });
      if (process.env.PHOTO_DIRECTORY) {
        await phone.supplyPhotos(
          await listPhotoPaths(process.env.PHOTO_DIRECTORY),
        );
      }
      return phone;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(
      uncaughtErrors.map(error => error.stack || error.message),
      'uncaught errors in the app',
    ).toEqual([]);
  },

  phone: async ({ launchPhone }, provide) => provide(await launchPhone()),
});

/** Declares the tests once for each language, tagged `@en`, `@fr` and `@de`. */
export function describeInLanguages(declareTests: () => void): void {
  for (const language of LANGUAGES) {
    test.describe(language, { tag: `@${language}` }, () => {
      test.use({ language });
      declareTests();
    });
  }
}

/** Moves the time that the server reports, so the app sees no wrong phone clock. */
async function shiftServerTime(
  context: BrowserContext,
  offsetMs: number,
): Promise<void> {
  await context.route(`${API_PROXY_PATH}/sync/pull*`, async route => {
    const response = await route.fetch();
    const serverTime = new Date(Date.now() + offsetMs).toISOString();
    const json = response.ok()
      ? { ...(await response.json()), serverTime }
      : undefined;
    await route.fulfill({ response, json });
  });
}
