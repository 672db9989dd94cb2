import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Tone } from '../theme/theme';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

export interface Toast {
  message: string;
  tone: Tone;
}

export type ShowToast = (message: string, tone?: Tone) => void;

interface ToastHostState {
  toast: Toast | null;
  activeHostId: string | undefined;
  /** Returns the function that unregisters `hostId`. */
  registerHost: (hostId: string) => () => void;
}

export const ShowToastContext = createContext<ShowToast | null>(null);
export const ToastHostContext = createContext<ToastHostState | null>(null);

/**
 * Holds the current toast. The most recently registered `ToastHost` renders it,
 * because a native modal would cover a toast rendered at the root.
 */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [hostId, ...ids]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const durationMs = Math.max(
      MIN_DURATION_MS,
      toast.message.length * READING_MS_PER_CHARACTER,
    );
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const hostState = useMemo(
    () => ({ toast, activeHostId: hostIds[0], registerHost }),
    [toast, hostIds, registerHost],
  );

  return (
    <ShowToastContext value={showToast}>
      <ToastHostContext value={hostState}>{children}</ToastHostContext>
    </ShowToastContext>
  );
}
