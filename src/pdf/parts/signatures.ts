import type { SignedContent } from '../../domain/entities/report';
import type { Signature } from '../../domain/entities/snapshot';
import { joinParts } from '../../domain/text';
import { formatTimestamp } from '../../i18n/dateFormat';
import { describeDeclaration, type Signer } from '../../i18n/signatureText';
import { markup } from '../html';
import { buildCardRow, stackBlocks, type Block } from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildParagraphs, buildText } from '../layout/text';
import { getImageSource, type PdfContext } from '../pdfDocument';
import { buildHeadings } from './headings';
import { buildTextSection } from './titledSections';

export const SIGNATURE_AREA_HEIGHT_PX = 56;
const SIGNATURE_IMAGE_HEIGHT_PX = 48;

export function buildSignatureCards(
  signers: Signer[],
  context: PdfContext,
): Block {
  return buildCardRow(
    signers.map(({ role, signature }) =>
      stackBlocks([
        buildText(joinParts([role, signature.signerName]), 'label'),
        buildSignatureImage(signature, context),
        buildText(
          context.t('pdf.signedAt', {
            time: formatTimestamp(signature.signedAt, 'dateTime', context),
          }),
          'detail',
        ),
      ]),
    ),
  );
}

/** States that the renter did not sign, why, and who declared it. */
export function buildDeclarationSection(
  { declaration }: SignedContent,
  context: PdfContext,
): Section {
  if (!declaration) {
    return { content: [] };
  }
  const title = context.t(`domain.renterDidNotSign.${declaration.reason}`);
  return {
    ...buildHeadings(title, context),
    frameTone: 'warning',
    content: [
      buildParagraphs(describeDeclaration(declaration, context), 'body'),
    ],
  };
}

export function buildRenterCommentSection(
  { renterComment }: SignedContent,
  context: PdfContext,
): Section {
  return {
    ...buildTextSection(context.t('pdf.renterComment'), renterComment, context),
    frameTone: 'info',
  };
}

function buildSignatureImage(signature: Signature, context: PdfContext): Block {
  const source = getImageSource(signature, context);
  return widthPx => {
    const content =
      source === null
        ? buildText(context.t('pdf.signatureMissing'), 'strong')(widthPx).html
        : markup`<img alt="" src="${source}" style="max-width:${widthPx}px;max-height:${SIGNATURE_IMAGE_HEIGHT_PX}px">`;
    return {
      html: markup`<div class="inline" style="height:${SIGNATURE_AREA_HEIGHT_PX}px">${content}</div>`,
      heightPx: SIGNATURE_AREA_HEIGHT_PX,
    };
  };
}
