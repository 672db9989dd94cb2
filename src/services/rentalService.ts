import moment from 'moment/moment.js';

import {
  findRecord,
  getRecord,
} from '../database/repositories/recordRepository';
import {
  countRentals,
  findRentalSummary,
  listOverlappingRentals,
  listRentalSummaries,
} from '../database/repositories/rentalRepository';
import { listRentalReports } from '../database/repositories/reportRepository';
import type { Pricing } from '../domain/defaultRates';
import type { Rental } from '../domain/entities/rental';
import { isSignedReport } from '../domain/entities/report';
import { assertFound, assertRule } from '../domain/errors';
import { findPrimaryReport } from '../domain/rentalStatus';
import {
  summariseReport,
  type PageRequest,
  type RentalFilter,
  type RentalSummary,
  type ReportSummary,
} from '../domain/summaries';
import { toLocalDate } from '../domain/time';
import type { Executor } from '../database/database';
import { readBranding } from './brandingService';
import { createRecordWriter } from './recordWriter';
import type { ServiceContext } from './serviceContext';

export type RentalInput = Omit<
  Rental,
  'id' | 'updatedAt' | 'deleted' | 'status'
>;

export interface RentalDetails extends RentalSummary {
  /** Drafts, then signed reports in signing order. A second signed report of a type is a duplicate. */
  reports: ReportSummary[];
  /** The signed check-in's deposit, else the rental's. */
  depositCents: number;
  /** What applies when `rental.rates` is null: the signed check-in's pricing, else the account's. */
  defaultPricing: Pricing;
}

/** Something that the user can accept before saving. */
export type RentalWarning =
  | { kind: 'overlap'; otherRental: RentalSummary }
  | { kind: 'licenceExpiry'; licenceExpiry: string };

export function createRentalService(context: ServiceContext) {
  const { database, adapters } = context;
  const { saveRecord, deleteRecord } = createRecordWriter(context);

  function listRentals(
    filter: RentalFilter,
    page: PageRequest,
  ): Promise<RentalSummary[]> {
    return database.runQuery(executor =>
      listRentalSummaries(executor, filter, page),
    );
  }

  function getRentalCount(filter: RentalFilter): Promise<number> {
    return database.runQuery(executor => countRentals(executor, filter));
  }

  function getRental(rentalId: string): Promise<RentalDetails> {
    return database.runQuery(async executor => {
      const summary = await findRentalSummary(executor, rentalId);
      assertFound(summary, 'rental', rentalId);
      const reports = await listRentalReports(executor, rentalId);
      const checkin = findPrimaryReport(reports, 'checkin')?.signedContent;
      const { currency, rates } =
        checkin?.rental ?? (await readBranding(executor));
      return {
        ...summary,
        depositCents: checkin?.depositCents ?? summary.rental.depositCents,
        defaultPricing: { currency, rates },
        reports: reports.map(report => summariseReport(report, summary)),
      };
    });
  }

  /** Finds the deposit of the vehicle's latest rental, if that rental is in `currency`. */
  async function findLatestDepositCents(
    vehicleId: string,
    currency: string,
  ): Promise<number | null> {
    const [latest] = await listRentals({ vehicleId }, { offset: 0, limit: 1 });
    return latest?.rental.currency === currency
      ? latest.rental.depositCents
      : null;
  }

  /** `rentalId` is the rental being edited, if any. */
  function listWarnings(
    input: RentalInput,
    rentalId?: string,
  ): Promise<RentalWarning[]> {
    const utcOffsetMinutes = adapters.clock.getUtcOffsetMinutes(
      Date.parse(input.endAt),
    );
    const returnDate = toLocalDate(input.endAt, utcOffsetMinutes);

    return database.runQuery(async executor => {
      const overlaps = await listOverlappingRentals(executor, input, rentalId);
      const warnings = overlaps.map<RentalWarning>(otherRental => ({
        kind: 'overlap',
        otherRental,
      }));
      const licenceExpiry = (
        await findRecord(executor, 'renter', input.renterId)
      )?.licenceExpiry;
      if (licenceExpiry && moment(licenceExpiry).isBefore(returnDate)) {
        warnings.push({ kind: 'licenceExpiry', licenceExpiry });
      }
      return warnings;
    });
  }

  async function createRental(input: RentalInput): Promise<string> {
    const id = adapters.random.createUuid();
    await database.runTransaction(transaction =>
      saveRecord(transaction, 'rental', { ...input, id, status: 'planned' }),
    );
    return id;
  }

  function updateRental(
    rentalId: string,
    changes: Partial<RentalInput>,
  ): Promise<void> {
    return database.runTransaction(async transaction => {
      const previous = await getRecord(transaction, 'rental', rentalId);
      const rental = { ...previous, ...changes };
      if (
        rental.vehicleId !== previous.vehicleId ||
        rental.renterId !== previous.renterId
      ) {
        await assertRentalHasNoReports(transaction, rentalId);
      }
      await saveRecord(transaction, 'rental', rental);
    });
  }

  function cancelRental(rentalId: string): Promise<void> {
    return database.runTransaction(async transaction => {
      const rental = await getRecord(transaction, 'rental', rentalId);
      const reports = await listRentalReports(transaction, rentalId);
      assertRule(
        !reports.some(isSignedReport),
        'rentalNotPlanned',
        `rental ${rentalId} has a signed report`,
      );
      await saveRecord(transaction, 'rental', {
        ...rental,
        status: 'cancelled',
      });
    });
  }

  function deleteRental(rentalId: string): Promise<void> {
    return database.runTransaction(async transaction => {
      await assertRentalHasNoReports(transaction, rentalId);
      await deleteRecord(transaction, 'rental', rentalId);
    });
  }

  return {
    listRentals,
    getRentalCount,
    getRental,
    findLatestDepositCents,
    listWarnings,
    createRental,
    updateRental,
    cancelRental,
    deleteRental,
  };
}

async function assertRentalHasNoReports(
  executor: Executor,
  rentalId: string,
): Promise<void> {
  const reports = await listRentalReports(executor, rentalId);
  assertRule(
    reports.length === 0,
    'rentalHasReports',
    `rental ${rentalId} has ${reports.length} reports`,
  );
}
