import { joinParts } from '../../domain/text';
import { formatUtcOffset } from '../../i18n/dateFormat';
import {
  describePeriod,
  listRenterDetails,
  listVehicleDetails,
  type Identity,
} from '../../i18n/identityText';
import {
  addSpaceAbove,
  buildCardRow,
  buildRow,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildText } from '../layout/text';
import { measureTextWidthPx } from '../layout/textWidth';
import type { PdfContext } from '../pdfDocument';
import { buildPlate, measurePlateWidthPx } from './plate';

const LINE_GAP_PX = 3;
const PLATE_GAP_PX = 4;

/** The vehicle, renter and rental cards. An addendum has no `locationText`. */
export function buildIdentitySection(
  { vehicle, renter, rental }: Identity,
  locationText: string | null,
  context: PdfContext,
): Section {
  const { t, utcOffsetMinutes } = context;
  const cards = [
    buildCard(
      t('domain.vehicle'),
      buildVehicleTitle(vehicle),
      listVehicleDetails(vehicle, context),
    ),
    buildCard(
      t('domain.renter'),
      buildText(renter.fullName, 'strong'),
      listRenterDetails(renter, context),
    ),
    buildCard(
      t('domain.rental'),
      buildText(describePeriod(rental, context), 'strong'),
      [
        t('pdf.utcOffset', { offset: formatUtcOffset(utcOffsetMinutes) }),
        locationText,
      ],
    ),
  ];
  return { content: [buildCardRow(cards)] };
}

function buildCard(
  label: string,
  title: Block,
  details: (string | null)[],
): Block {
  return stackBlocks([
    buildText(label, 'label'),
    addSpaceAbove(LINE_GAP_PX, title),
    addSpaceAbove(LINE_GAP_PX, buildText(joinParts(details, '\n'), 'detail')),
  ]);
}

/** The plate follows the name on its line when both fit, and goes under it otherwise. */
function buildVehicleTitle({ name, plate }: Identity['vehicle']): Block {
  const nameBlock = buildText(name, 'strong');
  const nameWidthPx = Math.ceil(measureTextWidthPx(name, 'strong'));
  const inlineTitle = buildRow(
    [{ block: nameBlock, widthPx: nameWidthPx }, { block: buildPlate(plate) }],
    { gapPx: PLATE_GAP_PX, align: 'center' },
  );
  const stackedTitle = stackBlocks([
    nameBlock,
    addSpaceAbove(LINE_GAP_PX, buildPlate(plate)),
  ]);
  return widthPx =>
    nameWidthPx + PLATE_GAP_PX + measurePlateWidthPx(plate) <= widthPx
      ? inlineTitle(widthPx)
      : stackedTitle(widthPx);
}
