/** What an owner does, from the first wizard step to the sent mail. The wizard steps need English. */
import type { Locator } from '@playwright/test';

import { ZONE_REGIONS } from '../../src/domain/entities/vehicle';
import { getTranslator } from '../../src/i18n';
import { texts } from '../../src/i18n/texts';
import { expect } from './fixtures';
import type { Phone } from './Phone';

const ZONE_NAMES = ZONE_REGIONS.map(region =>
  texts.getDefaultZoneName(region, 'en'),
);

export function getButton({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Photographs the default zones. `damageNotes` has a note for each zone with new damage. */
export async function inspectZones(
  phone: Phone,
  damageNotes: Record<string, string> = {},
): Promise<void> {
  await getButton(phone, 'Start walk-around').click();
  for (const name of ZONE_NAMES) {
    await expect(phone.page.getByRole('heading', { name })).toBeVisible();
    await getButton(phone, 'Take photo').click();
    const note = damageNotes[name];
    if (note) {
      await getButton(phone, 'Damage').click();
      await getField(phone, 'Note').fill(note);
      await getButton(phone, /^Next/).click();
    } else {
      await getButton(phone, 'OK, next').click();
    }
  }
}

/** Signs for both parties, sends the mail and returns its PDFs. Ends on a tab. */
export async function signAndSendReport(phone: Phone): Promise<Buffer[]> {
  await getButton(phone, 'Sign').click();
  await phone.drawSignature('Sophie Laurent');
  await getButton(phone, 'Sign and continue').click();
  await expect(getButton(phone, 'Agree and sign')).toBeVisible();
  await phone.drawSignature('Camille Martin');
  await getButton(phone, 'Agree and sign').click();

  const sendButton = getButton(phone, 'Send to renter');
  await expect(sendButton).toBeEnabled({ timeout: 180_000 });
  const { files } = await phone.readShare(sendButton);
  await getButton(phone, 'Mark as sent').click();
  await getButton(phone, 'Done').click();
  return files.map(file => file.content);
}

export async function waitUntilSynced(phone: Phone): Promise<void> {
  const t = getTranslator(phone.language);
  await phone.pressControl(t('domain.tab.home'), 'tab');
  await expect(
    getButton(phone, `${t('sync.title')}, ${t('sync.badge.synced')}`),
  ).toBeVisible({
    timeout: 60_000,
  });
}
