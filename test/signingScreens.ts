/** Steps that drive the signing screens. */
import { fireEvent, screen } from '@testing-library/react-native';

import { closeApp, performAction, pressControl } from './renderApp';
import { readPdfText } from './scenarios';
import type { TestPhone } from './testPhone';

export function drawSignature(phone: TestPhone, base64?: string) {
  return performAction(() => phone.adapters.drawSignature(base64));
}

export async function signPad(phone: TestPhone, buttonName: string) {
  await drawSignature(phone);
  await pressControl(buttonName);
}

/** Kills the app, and returns the text of a signed check-out's report and differential PDFs. */
export async function readCheckoutPdfTexts(phone: TestPhone, id: string) {
  await closeApp(phone);
  await phone.services.pdfs.buildPendingPdfs();
  return [
    await readPdfText(phone, { kind: 'report', id }),
    await readPdfText(phone, { kind: 'differential', id }),
  ];
}

/** Presses `exitName`, then answers the hand-back sheet that it opens. */
export async function confirmOwner(exitName = 'Back') {
  await pressControl(exitName);
  await performAction(() =>
    fireEvent(screen.getByLabelText('I’m the owner'), 'valueChange', true),
  );
}
