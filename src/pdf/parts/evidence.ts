import type { Photo } from '../../domain/entities/photo';
import {
  formatFingerprint,
  formatReference,
  formatShortFingerprint,
} from '../../domain/fingerprint';
import { joinParts } from '../../domain/text';
import { formatTimestamp } from '../../i18n/dateFormat';
import type { Signer } from '../../i18n/signatureText';
import {
  addSpaceAbove,
  buildCardRow,
  buildRow,
  buildSpacer,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import type { Section } from '../layout/sections';
import { addRule } from '../layout/table';
import { buildText } from '../layout/text';
import type { PdfContext } from '../pdfDocument';
import { buildHeadings } from './headings';

interface SignedRecord {
  id: string;
  fingerprint: string;
}

interface Evidence {
  records: { title: string; record: SignedRecord }[];
  photos: { title: string; photo: Photo }[];
  signers: Signer[];
}

const TIME_WIDTH_PX = 110;
const HASH_WIDTH_PX = 384;
const ROW_PADDING_PX = 1;
const RECORD_GAP_PX = 7;

export function buildFooterText(
  { id, fingerprint }: SignedRecord,
  { t }: PdfContext,
): string {
  return joinParts([
    t('pdf.reference', { reference: formatReference(id) }),
    t('pdf.evidence.footer', {
      fingerprint: formatShortFingerprint(fingerprint),
    }),
  ]);
}

/** The hash of each file, then the full fingerprints, which end the document. */
export function buildEvidenceSection(
  { records, photos, signers }: Evidence,
  context: PdfContext,
): Section {
  const { t } = context;
  const photoRows = photos.map(({ title, photo }) =>
    buildFileRow(
      joinParts([
        title,
        photo.captureSource === 'gallery' && t('pdf.imported'),
      ]),
      photo.takenAt,
      photo.sha256,
      context,
    ),
  );
  const signatureRows = signers.map(({ role, signature }) =>
    buildFileRow(
      joinParts([t('pdf.signature'), role]),
      signature.signedAt,
      signature.sha256,
      context,
    ),
  );
  const fingerprints = addSpaceAbove(
    12,
    buildFingerprintCard(records, context),
  );
  return {
    ...buildHeadings(t('pdf.evidence.title'), context, {
      columnLabels: addSpaceAbove(
        4,
        buildColumns(
          buildText(t('pdf.evidence.file'), 'label'),
          buildText(t('pdf.evidence.time'), 'label'),
          buildText(t('pdf.evidence.hash'), 'label'),
        ),
      ),
    }),
    keepTogether: true,
    content: [...photoRows, stackBlocks([...signatureRows, fingerprints])],
  };
}

function buildFileRow(
  title: string,
  timestamp: string,
  sha256: string,
  context: PdfContext,
): Block {
  return buildColumns(
    buildText(title, 'caption', { tone: 'ink' }),
    buildText(formatTimestamp(timestamp, 'shortDateTime', context), 'caption'),
    buildText(sha256, 'hash'),
  );
}

function buildColumns(title: Block, time: Block, hash: Block): Block {
  return addRule(
    buildRow([
      { block: title },
      { block: time, widthPx: TIME_WIDTH_PX },
      { block: hash, widthPx: HASH_WIDTH_PX },
    ]),
    ROW_PADDING_PX,
  );
}

function buildFingerprintCard(
  records: Evidence['records'],
  { t }: PdfContext,
): Block {
  const fingerprints = records.flatMap(({ title, record }) => [
    buildText(
      joinParts([
        t('pdf.evidence.fingerprint'),
        title,
        t('pdf.reference', { reference: formatReference(record.id) }),
      ]),
      'label',
    ),
    buildText(formatFingerprint(record.fingerprint), 'body'),
    buildSpacer(RECORD_GAP_PX),
  ]);
  return buildCardRow([
    stackBlocks([
      ...fingerprints,
      buildText(t('pdf.evidence.explanation'), 'caption'),
    ]),
  ]);
}
