import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  centered?: boolean;
}

/** Wraps chips onto further lines. Their touch targets provide the vertical spacing. */
export function ChipRow({ children, centered = false }: ChipRowProps) {
  return (
    <View style={[styles.row, centered && styles.centered]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 },
  centered: { justifyContent: 'center' },
});
