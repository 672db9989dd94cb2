import type { Comparison } from '../../domain/comparison';
import { isEquipmentComplete } from '../../domain/equipmentStatus';
import { describeEquipmentState, describeLevel } from '../../i18n/entryText';
import { buildRow, type Block } from '../layout/blocks';
import type { Section } from '../layout/sections';
import { addRule } from '../layout/table';
import { buildText } from '../layout/text';
import { buildTableSection } from '../parts/titledSections';
import type { PdfContext } from '../pdfDocument';

const VALUE_WIDTH_FRACTION = 0.27;

export function buildEquipmentChangesSection(
  { equipmentChanges }: Comparison,
  context: PdfContext,
): Section {
  const { t } = context;
  if (equipmentChanges.length === 0) {
    const row = addRule(
      buildText(t('pdf.equipment.noChanges'), 'body', { tone: 'muted' }),
    );
    return buildTableSection(t('pdf.equipment.changes'), [row], context);
  }
  const rows = equipmentChanges.map(({ name, before, after }) =>
    buildChangeRow(
      buildText(name, 'strong'),
      buildText(
        before
          ? describeEquipmentState(before, context)
          : t('domain.zoneChange.onlyInCheckout'),
        'body',
      ),
      buildText(
        after
          ? describeEquipmentState(after, context)
          : t('domain.zoneChange.onlyInCheckin'),
        'strong',
        {
          align: 'right',
          tone: after && !isEquipmentComplete(after) ? 'danger' : 'ink',
        },
      ),
    ),
  );
  return buildChangeTable(t('pdf.equipment.changes'), rows, context);
}

export function buildLevelChangesSection(
  { levels }: Comparison,
  context: PdfContext,
): Section {
  const rows = levels.map(({ kind, before, after }) => {
    const styleName = before === after ? 'body' : 'strong';
    return buildChangeRow(
      buildText(context.t(`domain.levelKind.${kind}`), styleName),
      buildText(describeLevel(before, context), 'body'),
      buildText(describeLevel(after, context), styleName, { align: 'right' }),
    );
  });
  return buildChangeTable(context.t('pdf.levels'), rows, context);
}

function buildChangeTable(
  title: string,
  rows: Block[],
  { t }: PdfContext,
): Section {
  const heading = buildChangeRow(
    buildText(title, 'label'),
    buildText(t('domain.handover.checkin'), 'label'),
    buildText(t('domain.handover.checkout'), 'label', { align: 'right' }),
  );
  return {
    heading,
    continuedHeading: heading,
    isFloating: true,
    content: rows.map(row => addRule(row)),
  };
}

function buildChangeRow(name: Block, before: Block, after: Block): Block {
  return rowWidthPx => {
    const widthPx = Math.floor(rowWidthPx * VALUE_WIDTH_FRACTION);
    return buildRow(
      [{ block: name }, { block: before, widthPx }, { block: after, widthPx }],
      { gapPx: 6 },
    )(rowWidthPx);
  };
}
