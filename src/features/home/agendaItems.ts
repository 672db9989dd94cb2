import { findNextHandover, type Handover } from '../../domain/rentalStatus';
import type { RentalSummary, ReportSummary } from '../../domain/summaries';
import type { Agenda, SetupStep } from '../../services/agendaService';

type HandoverPeriod = 'overdue' | 'today' | 'upcoming';

export interface HandoverItem extends Handover {
  summary: RentalSummary;
  period: HandoverPeriod;
  /** The one handover that gets the screen's primary button. */
  isNext: boolean;
  hasDraft: boolean;
}

export type AgendaItem = { key: string } & (
  | { kind: 'heading'; section: HandoverPeriod | 'unsent'; itemCount: number }
  | { kind: 'handover'; handover: HandoverItem }
  | { kind: 'draft' | 'unsent'; report: ReportSummary }
  | { kind: 'setup'; step: SetupStep; hasDueWork: boolean }
  | { kind: 'quietDay'; hasUpcoming: boolean }
  | { kind: 'firstSync' }
);

/** Flattens `agenda` into the rows of Home's virtualised list. */
export function buildAgendaItems(
  agenda: Agenda,
  isFirstSync: boolean,
): AgendaItem[] {
  const dueItems = [
    ...buildReportItems('draft', agenda.drafts),
    ...buildHandoverSection(agenda, 'overdue'),
    ...buildHandoverSection(agenda, 'today'),
  ];
  const unsentItems = prependHeading(
    'unsent',
    buildReportItems('unsent', agenda.unsent),
  );

  // Until the first sync ends, missing records do not mean a new account or a quiet day.
  if (isFirstSync) {
    return [
      { key: 'firstSync', kind: 'firstSync' },
      ...dueItems,
      ...unsentItems,
    ];
  }
  return [
    ...dueItems,
    ...unsentItems,
    ...buildGuidanceItems(agenda, dueItems.length > 0),
    ...(agenda.today.length === 0
      ? buildHandoverSection(agenda, 'upcoming')
      : []),
  ];
}

function buildGuidanceItems(
  { nextSetupStep, overdue, today, upcoming }: Agenda,
  hasDueWork: boolean,
): AgendaItem[] {
  if (nextSetupStep) {
    return [{ key: 'setup', kind: 'setup', step: nextSetupStep, hasDueWork }];
  }
  return overdue.length + today.length === 0
    ? [{ key: 'quietDay', kind: 'quietDay', hasUpcoming: upcoming.length > 0 }]
    : [];
}

function buildReportItems(
  kind: 'draft' | 'unsent',
  reports: ReportSummary[],
): AgendaItem[] {
  return reports.map(report => ({ key: report.id, kind, report }));
}

function buildHandoverSection(
  agenda: Agenda,
  period: HandoverPeriod,
): AgendaItem[] {
  const nextSummary = agenda.today[0] ?? agenda.overdue[0];
  const items = agenda[period].flatMap<AgendaItem>(summary => {
    const { rental, status } = summary;
    const handover = findNextHandover(rental, status);
    if (!handover) {
      return [];
    }
    const isNext = summary === nextSummary;
    const hasDraft = agenda.drafts.some(
      draft => draft.rentalId === rental.id && draft.type === handover.type,
    );
    return {
      key: rental.id,
      kind: 'handover',
      handover: { ...handover, summary, period, isNext, hasDraft },
    };
  });
  return prependHeading(period, items);
}

function prependHeading(
  section: HandoverPeriod | 'unsent',
  items: AgendaItem[],
): AgendaItem[] {
  const itemCount = items.length;
  return itemCount > 0
    ? [{ key: section, kind: 'heading', section, itemCount }, ...items]
    : [];
}
