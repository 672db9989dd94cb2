import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** Subscribes to the system setting once for all animated descendants. */
export function ReducedMotionProvider({ children }: { children: ReactNode }) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) {
        setIsMotionReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      {children}
    </ReducedMotionContext>
  );
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
