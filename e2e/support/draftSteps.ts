import type { ReportType } from '../../src/domain/entities/report';
import { getTranslator } from '../../src/i18n';
import type { Phone } from './Phone';

interface PagePosition {
  x: number;
  y: number;
}

/** Presses the topmost button whose name contains `name`. */
export function pressButton({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** From Home, opens the account's only draft. */
export function openDraft(phone: Phone, type: ReportType): Promise<void> {
  return pressButton(
    phone,
    getTranslator(phone.language)(`home.draft.${type}`),
  );
}

export function startSigning({ page, language }: Phone): Promise<void> {
  const name = getTranslator(language)('wizard.review.sign');
  return page.getByRole('button', { name, exact: true }).click();
}

export async function dragFinger(
  { page: { mouse } }: Phone,
  from: PagePosition,
  to: PagePosition,
): Promise<void> {
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 4 });
  await mouse.up();
}
