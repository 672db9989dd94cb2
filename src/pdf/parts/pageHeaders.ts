import type { Snapshot } from '../../domain/entities/snapshot';
import { markup } from '../html';
import { buildRow, stackBlocks, type Block } from '../layout/blocks';
import { addRule } from '../layout/table';
import { buildText, joinParts } from '../layout/text';
import { measureTextWidthPx } from '../layout/textWidth';
import { TONES } from '../layout/theme';
import { getImageUri, type PdfContext, type PdfLayout } from '../pdfDocument';

interface HeaderContent {
  branding: Omit<Snapshot['branding'], 'termsText'>;
  title: string;
  subtitle: string;
  plate: string;
}

const LOGO_HEIGHT_PX = 48;
const MAX_LOGO_WIDTH_PX = 132;
const LOGO_GAP_PX = 12;
const RULE_GAP_PX = 14;
const RULE_PX = 2;

export function buildPageHeaders(
  { branding, title, subtitle, plate }: HeaderContent,
  context: PdfContext,
): Pick<PdfLayout, 'title' | 'firstPageHeader' | 'laterPageHeader'> {
  const issuerName =
    branding.companyName.trim() || context.t('pdf.defaultIssuer');
  const contactLine = joinParts(
    branding.contactText.split('\n').map(line => line.trim()),
  );
  const issuer = stackBlocks([
    buildText(issuerName, 'heading'),
    buildText(contactLine, 'detail'),
  ]);
  const logoUri = branding.logo && getImageUri(branding.logo, context);
  const documentTitle = joinParts([title, plate]);
  const titleColumn = {
    block: stackBlocks([
      buildText(title, 'title', { align: 'right' }),
      buildText(subtitle, 'detail', { align: 'right' }),
    ]),
    widthPx: Math.ceil(
      Math.max(
        measureTextWidthPx(title, 'title'),
        measureTextWidthPx(subtitle, 'detail'),
      ),
    ),
  };

  return {
    title: documentTitle,
    firstPageHeader: addHeavyRule(
      buildRow(
        [{ block: logoUri ? addLogo(issuer, logoUri) : issuer }, titleColumn],
        { align: 'center' },
      ),
    ),
    laterPageHeader: addRule(
      buildRow([
        { block: buildText(issuerName, 'detail') },
        { block: buildText(documentTitle, 'detail', { align: 'right' }) },
      ]),
    ),
  };
}

/** The logo's aspect ratio is unknown, so the text is laid out beside the widest logo. */
function addLogo(block: Block, logoUri: string): Block {
  const logo = markup`<img alt="" src="${logoUri}" style="max-width:${MAX_LOGO_WIDTH_PX}px;max-height:${LOGO_HEIGHT_PX}px;margin-right:${LOGO_GAP_PX}px">`;
  return widthPx => {
    const box = block(widthPx - MAX_LOGO_WIDTH_PX - LOGO_GAP_PX);
    const heightPx = Math.max(box.heightPx, LOGO_HEIGHT_PX);
    return {
      html: markup`<div class="inline" style="height:${heightPx}px">${logo}<div>${box.html}</div></div>`,
      heightPx,
    };
  };
}

function addHeavyRule(block: Block): Block {
  return stackBlocks([
    block,
    () => ({
      html: markup`<div style="padding-top:${RULE_GAP_PX}px;border-bottom:${RULE_PX}px solid ${TONES.ink.color}"></div>`,
      heightPx: RULE_GAP_PX + RULE_PX,
    }),
  ]);
}
