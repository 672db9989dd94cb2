import type { SharedFile } from '../src/interfaces/ShareSheet';
import type { PdfSource } from '../src/services/pdf/pdfFileService';
import { openScreen, renderApp } from './renderApp';
import type { TestPhone } from './testPhone';

export async function launchAtPdf(phone: TestPhone, source: PdfSource) {
  await renderApp(phone);
  await openScreen('Pdf', { source });
}

export function listFileNames(files: SharedFile[]) {
  return files.map(({ path }) => path.split('/').at(-1));
}
