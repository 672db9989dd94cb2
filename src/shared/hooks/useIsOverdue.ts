import { useDeviceTime } from './useDeviceTime';
import { useToday } from './useToday';

/** A handover is overdue from the day after `dueAt`, as on Home. */
export function useIsOverdue(dueAt: string | null | undefined): boolean {
  const { toDeviceWallTime } = useDeviceTime();
  const today = useToday();
  return !!dueAt && toDeviceWallTime(dueAt).date < today;
}
