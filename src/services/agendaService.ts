import {
  countRentals,
  listRentalsDue,
} from '../database/repositories/rentalRepository';
import {
  hasSignedReport,
  listDraftSummaries,
  listUnsentSummaries,
} from '../database/repositories/reportRepository';
import { countVehicles } from '../database/repositories/vehicleRepository';
import type { Executor } from '../database/database';
import type { RentalSummary, ReportSummary } from '../domain/summaries';
import { DAY_MS, fromWallTime, toLocalDate, toTimestamp } from '../domain/time';
import type { ServiceContext } from './serviceContext';

const MAX_HANDOVER_COUNT = 200;
const UPCOMING_HANDOVER_COUNT = 3;
const MAX_REPORT_COUNT = 20;

export type SetupStep = 'addVehicle' | 'addRental' | 'makeReport';

export interface Agenda {
  /** Today on this device, as `YYYY-MM-DD`. */
  date: string;
  /** Handovers that were due before today. */
  overdue: RentalSummary[];
  today: RentalSummary[];
  upcoming: RentalSummary[];
  drafts: ReportSummary[];
  unsent: ReportSummary[];
  /** Null once the account has a signed report. */
  nextSetupStep: SetupStep | null;
}

export function createAgendaService({ database, adapters }: ServiceContext) {
  const { clock } = adapters;

  function getStartOfDay(date: string): string {
    return fromWallTime({ date, time: '00:00' }, clock.getUtcOffsetMinutes);
  }

  function getAgenda(): Promise<Agenda> {
    const nowMs = clock.getTimeMs();
    const date = toLocalDate(
      toTimestamp(nowMs),
      clock.getUtcOffsetMinutes(nowMs),
    );
    const nextDate = toLocalDate(toTimestamp(Date.parse(date) + DAY_MS), 0);
    const from = getStartOfDay(date);
    const until = getStartOfDay(nextDate);

    return database.runQuery(async executor => ({
      date,
      overdue: await listRentalsDue(
        executor,
        { until: from },
        MAX_HANDOVER_COUNT,
      ),
      today: await listRentalsDue(
        executor,
        { from, until },
        MAX_HANDOVER_COUNT,
      ),
      upcoming: await listRentalsDue(
        executor,
        { from: until },
        UPCOMING_HANDOVER_COUNT,
      ),
      drafts: await listDraftSummaries(executor, MAX_REPORT_COUNT),
      unsent: await listUnsentSummaries(executor, MAX_REPORT_COUNT),
      nextSetupStep: await findNextSetupStep(executor),
    }));
  }

  return { getAgenda };
}

async function findNextSetupStep(
  executor: Executor,
): Promise<SetupStep | null> {
  if (await hasSignedReport(executor)) {
    return null;
  }
  if ((await countVehicles(executor, false)) === 0) {
    return 'addVehicle';
  }
  const plannedRentalCount = await countRentals(executor, {
    status: 'planned',
  });
  return plannedRentalCount === 0 ? 'addRental' : 'makeReport';
}
