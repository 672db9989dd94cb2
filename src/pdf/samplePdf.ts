import type { Language } from '../domain/entities/fields';
import type { Rates } from '../domain/entities/rental';
import type { Snapshot } from '../domain/entities/snapshot';
import { ZONE_REGIONS } from '../domain/entities/vehicle';
import { FULL_TANK_EIGHTHS } from '../domain/limits';
import { joinParts } from '../domain/text';
import { DAY_MS, toTimestamp } from '../domain/time';
import { formatTimestamp } from '../i18n/dateFormat';
import type { Identity } from '../i18n/identityText';
import {
  buildCardRow,
  buildSpacer,
  stackBlocks,
  type Block,
} from './layout/blocks';
import { buildText } from './layout/text';
import { buildIdentitySection } from './parts/identityCards';
import { buildPageHeaders } from './parts/pageHeaders';
import { buildReadingsSection } from './parts/readingCards';
import { buildRatesSection } from './parts/settlement';
import { SIGNATURE_AREA_HEIGHT_PX } from './parts/signatures';
import { buildLegalSections, buildTextSection } from './parts/titledSections';
import { buildZoneSummarySection, type ZoneSummary } from './parts/zoneSummary';
import {
  assemblePdf,
  createPdfContext,
  type PdfContext,
  type PdfDocument,
  type PdfImages,
} from './pdfDocument';
import {
  describeFuel,
  describeHeldDeposit,
  describeOdometer,
} from './report/readings';

interface SampleOptions {
  branding: Snapshot['branding'];
  legalNoticesText: string;
  currency: string;
  rates: Rates;
  language: Language;
  createdAt: string;
  utcOffsetMinutes: number;
}

const SAMPLE_RENTAL_DURATION_MS = 7 * DAY_MS;
const SAMPLE_DEPOSIT_CENTS = 150_000;
const SAMPLE_READINGS = {
  odometerKm: 45_000,
  fuelEighths: FULL_TANK_EIGHTHS,
  checkin: null,
};

/** Previews the account's branding, rates and legal texts on an example check-in. */
export function buildSamplePdf(
  options: SampleOptions,
  images: PdfImages,
): PdfDocument {
  const { branding, currency, rates, createdAt } = options;
  const context = createPdfContext(options, images);
  const { t } = context;
  const endAt = toTimestamp(Date.parse(createdAt) + SAMPLE_RENTAL_DURATION_MS);
  const rental = { id: 'sample', startAt: createdAt, endAt, currency, rates };
  const identity = buildSampleIdentity(rental, context);
  const header = {
    branding,
    title: t('pdf.sample.title'),
    subtitle: formatTimestamp(createdAt, 'dateTime', context),
    plate: identity.vehicle.plate,
  };

  return assemblePdf(
    {
      ...buildPageHeaders(header, context),
      sections: [
        {
          ...buildTextSection(
            t('pdf.sample.noticeTitle'),
            t('pdf.sample.notice'),
            context,
          ),
          frameTone: 'info',
        },
        buildIdentitySection(identity, null, context),
        buildReadingsSection([
          describeOdometer(SAMPLE_READINGS, null, context),
          describeFuel({ ...SAMPLE_READINGS, ...identity }, context),
          describeHeldDeposit(SAMPLE_DEPOSIT_CENTS, currency, context),
        ]),
        buildZoneSummarySection(listSampleZones(context), context),
        buildRatesSection(rental, context),
        ...buildLegalSections(options, context),
      ],
      signatures: buildCardRow([
        buildUnsignedCard(
          joinParts([t('domain.owner'), branding.companyName]),
          context,
        ),
        buildUnsignedCard(
          joinParts([t('domain.renter'), identity.renter.fullName]),
          context,
        ),
      ]),
      footerText: t('pdf.sample.footer'),
    },
    context,
  );
}

function buildSampleIdentity(
  rental: Identity['rental'],
  { t }: PdfContext,
): Identity {
  return {
    rental,
    vehicle: {
      name: t('pdf.sample.vehicleName'),
      plate: 'AB-123-CD',
      model: null,
      year: null,
      vin: null,
      fuelType: 'diesel',
      tankLitres: 80,
    },
    renter: {
      fullName: t('pdf.sample.renterName'),
      email: 'name@example.com',
      phone: null,
      licenceNo: null,
      licenceExpiry: null,
      address: null,
    },
  };
}

function listSampleZones({ t }: PdfContext): ZoneSummary[] {
  return ZONE_REGIONS.map(region => ({
    region,
    name: t(`domain.zone.${region}`),
    status: region === 'leftSide' ? 'knownDamage' : 'ok',
    photoCount: 1,
  }));
}

function buildUnsignedCard(label: string, { t }: PdfContext): Block {
  return stackBlocks([
    buildText(label, 'label'),
    buildSpacer(SIGNATURE_AREA_HEIGHT_PX),
    buildText(t('pdf.sample.unsigned'), 'detail'),
  ]);
}
