import type { Snapshot } from '../../domain/entities/snapshot';
import { joinLines, joinParts } from '../../domain/text';
import { markup, type Html } from '../html';
import { buildRow, stackBlocks, type Block } from '../layout/blocks';
import { addRule } from '../layout/table';
import { buildText } from '../layout/text';
import { measureTextWidthPx } from '../layout/textWidth';
import { TONES } from '../layout/theme';
import {
  getImageSource,
  type PdfContext,
  type PdfLayout,
} from '../pdfDocument';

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

const VAN_ICON_PATH =
  'M13 31H9V18Q9 15 12 15H31L35.5 22.5 39 24.5V31H36M20 31H29M27 15V22.5H35.5M13 31.5a3.5 3.5 0 1 0 0-.1M29 31.5a3.5 3.5 0 1 0 0-.1';
const NEUTRAL_LOGO = markup`<svg viewBox="0 0 48 48" width="${LOGO_HEIGHT_PX}" height="${LOGO_HEIGHT_PX}"><rect width="48" height="48" rx="10" fill="${TONES.ink.color}"/><path d="${VAN_ICON_PATH}" fill="none" stroke="#FFFFFF" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

export function buildPageHeaders(
  { branding, title, subtitle, plate }: HeaderContent,
  context: PdfContext,
): Pick<PdfLayout, 'title' | 'firstPageHeader' | 'laterPageHeader'> {
  const issuerName =
    branding.companyName.trim() || context.t('pdf.defaultIssuer');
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
      buildRow([{ block: buildLetterhead(branding, context) }, titleColumn], {
        align: 'center',
      }),
    ),
    laterPageHeader: addRule(
      buildRow([
        { block: buildText(issuerName, 'detail') },
        { block: buildText(documentTitle, 'detail', { align: 'right' }) },
      ]),
    ),
  };
}

/** An account with no name and no logo gets a neutral letterhead. */
function buildLetterhead(
  { companyName, contactText, logo }: HeaderContent['branding'],
  context: PdfContext,
): Block {
  const { t } = context;
  const contactLine = joinLines(contactText, ' · ');
  const logoSource = logo && getImageSource(logo, context);
  const buildIssuer = (name: string, detail: string): Block =>
    stackBlocks([buildText(name, 'heading'), buildText(detail, 'detail')]);

  if (logoSource) {
    return addLogo(
      buildIssuer(companyName, contactLine),
      markup`<img alt="" src="${logoSource}" style="max-width:${MAX_LOGO_WIDTH_PX}px;max-height:${LOGO_HEIGHT_PX}px">`,
    );
  }
  return companyName.trim() === ''
    ? addLogo(
        buildIssuer(
          t('pdf.defaultIssuer'),
          contactLine || t('pdf.defaultIssuerDetail'),
        ),
        NEUTRAL_LOGO,
      )
    : buildIssuer(companyName, contactLine);
}

/** The logo's aspect ratio is unknown, so the text is laid out beside the widest logo. */
function addLogo(block: Block, logo: Html): Block {
  return widthPx => {
    const box = block(widthPx - MAX_LOGO_WIDTH_PX - LOGO_GAP_PX);
    const heightPx = Math.max(box.heightPx, LOGO_HEIGHT_PX);
    return {
      html: markup`<div class="inline" style="height:${heightPx}px">${logo}<div style="margin-left:${LOGO_GAP_PX}px">${box.html}</div></div>`,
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
