import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useScrollProps } from '../../../shared/hooks/useScrollProps';

/** Lets a state that replaces the PDF scroll on a small phone. */
export function ScrollableState({ children }: { children: ReactNode }) {
  return <ScrollView {...useScrollProps()}>{children}</ScrollView>;
}
