import type { ReportSummary } from '../../domain/summaries';
import { toLocalDate } from '../../domain/time';

export interface DayGroupRow {
  report: ReportSummary;
  /** The `YYYY-MM-DD` date where the report was made. */
  date: string;
  indexInDay: number;
  dayReportCount: number;
}

/** Groups consecutive `reports` of one date, and returns one row for each report. */
export function groupReportsByDay(reports: ReportSummary[]): DayGroupRow[] {
  const groups: { date: string; dayReports: ReportSummary[] }[] = [];
  for (const report of reports) {
    const date = toLocalDate(report.startedAt, report.utcOffsetMinutes);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.date === date) {
      lastGroup.dayReports.push(report);
    } else {
      groups.push({ date, dayReports: [report] });
    }
  }
  return groups.flatMap(({ date, dayReports }) =>
    dayReports.map((report, indexInDay) => ({
      report,
      date,
      indexInDay,
      dayReportCount: dayReports.length,
    })),
  );
}
