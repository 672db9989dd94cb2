import {
  buildRow,
  EMPTY_BLOCK,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildText } from '../layout/text';
import type { PdfContext } from '../pdfDocument';
import { buildPillColumn, type Status } from './status';

interface HeadingOptions {
  styleName?: 'heading' | 'label';
  status?: Status;
  /** Repeated under the title on each page. */
  columnLabels?: Block;
}

export function buildHeadings(
  title: string,
  { t }: PdfContext,
  {
    styleName = 'heading',
    status,
    columnLabels = EMPTY_BLOCK,
  }: HeadingOptions = {},
): Pick<Section, 'heading' | 'continuedHeading'> {
  const buildHeading = (text: string): Block => {
    const block = buildText(text, styleName);
    return stackBlocks([
      status
        ? buildRow([{ block }, buildPillColumn(status)], { align: 'center' })
        : block,
      columnLabels,
    ]);
  };
  return {
    heading: buildHeading(title),
    continuedHeading: buildHeading(`${title} ${t('pdf.continued')}`),
  };
}
