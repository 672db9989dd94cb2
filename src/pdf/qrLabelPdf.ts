import { create as createQrCode } from 'qrcode';

import type { Language } from '../domain/entities/fields';
import type { Vehicle } from '../domain/entities/vehicle';
import { buildQrPayload } from '../domain/qrCode';
import { joinParts } from '../domain/text';
import { markup } from './html';
import {
  addSpaceAbove,
  buildCardRow,
  buildSpacer,
  scaleBlock,
  stackBlocks,
  type Block,
} from './layout/blocks';
import { buildText } from './layout/text';
import { buildPlate } from './parts/plate';
import { assemblePdf, createPdfContext, type PdfDocument } from './pdfDocument';

/** Two large labels for the vehicle, and three small ones for its keys and papers. */
const LABEL_ROWS = [
  { labelCount: 2, scale: 1.5 },
  { labelCount: 3, scale: 1 },
];
const QR_CODE_SIZE_PX = 180;
const QUIET_ZONE_MODULE_COUNT = 4;

/** A sheet of cut-out labels with the vehicle's QR code, name and plate. */
export function buildQrLabelPdf(
  vehicle: Vehicle,
  companyName: string,
  language: Language,
): PdfDocument {
  const context = createPdfContext(
    { language, utcOffsetMinutes: 0 },
    new Map(),
  );
  const { t } = context;
  const title = joinParts([t('pdf.qrLabel.title'), vehicle.plate]);
  const header = stackBlocks([
    buildText(title, 'title'),
    buildText(t('pdf.qrLabel.instructions'), 'detail'),
  ]);
  const label = stackBlocks([
    addSpaceAbove(6, buildText(companyName, 'label', { align: 'center' })),
    buildQrCode(buildQrPayload(vehicle.qrToken)),
    buildText(vehicle.name, 'heading', { align: 'center' }),
    addSpaceAbove(4, buildPlate(vehicle.plate, 'center')),
    addSpaceAbove(
      10,
      buildText(t('pdf.qrLabel.hint'), 'caption', { align: 'center' }),
    ),
    buildSpacer(6),
  ]);
  const sections = LABEL_ROWS.map(({ labelCount, scale }) => {
    const scaledLabel: Block = widthPx =>
      scaleBlock(label, widthPx / scale, scale);
    return {
      content: [
        buildCardRow(Array<Block>(labelCount).fill(scaledLabel), 'dashed'),
      ],
    };
  });
  return assemblePdf(
    {
      title,
      firstPageHeader: header,
      laterPageHeader: header,
      sections,
      footerText: '',
    },
    context,
  );
}

function buildQrCode(payload: string): Block {
  const { size, data } = createQrCode(payload, {
    errorCorrectionLevel: 'Q',
  }).modules;
  const pathData = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const viewSize = size + 2 * QUIET_ZONE_MODULE_COUNT;
  const viewBox = `${-QUIET_ZONE_MODULE_COUNT} ${-QUIET_ZONE_MODULE_COUNT} ${viewSize} ${viewSize}`;
  return widthPx => ({
    html: markup`<svg viewBox="${viewBox}" width="${widthPx}" height="${QR_CODE_SIZE_PX}"><path d="${pathData}"/></svg>`,
    heightPx: QR_CODE_SIZE_PX,
  });
}
