import type { SignedContent } from '../../domain/entities/report';
import type { Snapshot } from '../../domain/entities/snapshot';
import {
  describeBalance,
  listAgreedRates,
  listSettlementLines,
  type Balance,
  type LabelledValue,
} from '../../i18n/settlementText';
import { addSpaceAbove, stackBlocks, type Block } from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildValueRow } from '../layout/table';
import { buildText } from '../layout/text';
import type { PdfContext } from '../pdfDocument';
import { buildTableSection } from './titledSections';

export function buildSettlementSection(
  checkout: SignedContent,
  context: PdfContext,
): Section {
  const rows = [
    ...buildValueRows(listSettlementLines(checkout, context)),
    buildBalanceRow(describeBalance(checkout, context), context),
  ];
  return buildTableSection(context.t('domain.deposit'), rows, context);
}

export function buildRatesSection(
  rental: Snapshot['rental'],
  context: PdfContext,
): Section {
  const rows = buildValueRows(listAgreedRates(rental, context));
  return buildTableSection(context.t('pdf.rates.title'), rows, context);
}

function buildValueRows(lines: LabelledValue[]): Block[] {
  return lines.map(({ label, value }) => buildValueRow(label, value));
}

function buildBalanceRow(
  { label, amount, isDue, isProvisional }: Balance,
  { t }: PdfContext,
): Block {
  const row = buildValueRow(label, amount, 'strong', {
    tone: isDue ? 'danger' : 'ink',
  });
  return isProvisional
    ? stackBlocks([
        row,
        addSpaceAbove(4, buildText(t('pdf.provisionalBalance'), 'detail')),
      ])
    : row;
}
