import type { Section } from '../layout/sections';
import { buildParagraphs } from '../layout/text';
import type { PdfContext } from '../pdfDocument';
import { buildHeadings } from './headings';

export function buildTableSection(
  title: string,
  content: Section['content'],
  context: PdfContext,
): Section {
  return {
    ...buildHeadings(title, context, { styleName: 'label' }),
    content,
    isFloating: true,
  };
}

export function buildTextSection(
  title: string,
  text: string,
  context: PdfContext,
): Section {
  return {
    ...buildHeadings(title, context),
    content: [buildParagraphs(text, 'body')],
  };
}

export function buildLegalSections(
  {
    legalNoticesText,
    branding,
  }: { legalNoticesText: string; branding: { termsText: string } },
  context: PdfContext,
): Section[] {
  const { t } = context;
  return [
    {
      ...buildHeadings(t('domain.legalNotices'), context),
      content: [buildParagraphs(legalNoticesText, 'legal')],
    },
    {
      ...buildHeadings(t('domain.terms'), context),
      content: [buildParagraphs(branding.termsText, 'legal')],
    },
  ];
}
