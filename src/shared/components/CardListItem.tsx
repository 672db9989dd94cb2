import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface CardListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive items look like a single `CardList`. */
export function CardListItem({
  index,
  itemCount,
  children,
}: CardListItemProps) {
  const hasPrevious = index > 0;
  const hasNext = index < itemCount - 1;

  return (
    <Card
      style={[
        styles.item,
        hasPrevious && styles.openTop,
        hasNext && styles.openBottom,
      ]}
    >
      {hasPrevious && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: 0, paddingTop: 2, paddingBottom: 2 },
  openTop: {
    paddingTop: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
