import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface CardListProps {
  children: ReactNode;
  tone?: Tone;
}

/** A card with a divider between its rows. A virtualised list uses `CardListItem`. */
export function CardList({ children, tone }: CardListProps) {
  return (
    <Card tone={tone} style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 2 } });
