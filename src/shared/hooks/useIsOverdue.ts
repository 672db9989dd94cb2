import { useDeviceTime } from './useDeviceTime';

/** A handover is overdue from the day after `dueAt`, as on Home. */
export function useIsOverdue(dueAt: string | null | undefined): boolean {
  const { getNow, toDeviceWallTime } = useDeviceTime();
  return (
    !!dueAt && toDeviceWallTime(dueAt).date < toDeviceWallTime(getNow()).date
  );
}
