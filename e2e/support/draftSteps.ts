import type { ReportType } from '../../src/domain/entities/report';
import { getTranslator } from '../../src/i18n';
import type { Phone } from './Phone';

interface PagePosition {
  x: number;
  y: number;
}

/** From Home, opens the account's only draft. */
export function openDraft(phone: Phone, type: ReportType): Promise<void> {
  return phone.pressButton(getTranslator(phone.language)(`home.draft.${type}`));
}

/** From any tab, opens the last row of History that contains `rowText`. */
export async function openReport(phone: Phone, rowText: string): Promise<void> {
  await phone.pressControl(
    getTranslator(phone.language)('domain.tab.history'),
    'tab',
  );
  await phone.pressButton(rowText);
}

export function startSigning(phone: Phone): Promise<void> {
  return phone.pressControl(
    getTranslator(phone.language)('wizard.review.sign'),
  );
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
