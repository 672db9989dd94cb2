/** Returns the text of a real PDF, with each run of whitespace as one space. */
export async function readPdfText(pdf: Buffer): Promise<string> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  let text = '';
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    for (const item of (await page.getTextContent()).items) {
      text += 'str' in item ? item.str + (item.hasEOL ? ' ' : '') : '';
    }
  }
  return text.replace(/\s+/g, ' ');
}
