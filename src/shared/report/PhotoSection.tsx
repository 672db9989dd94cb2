import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { CardHeading } from './CardHeading';
import type { PhotoCollection } from './PhotoButton';
import { PhotoRow } from './PhotoRow';

interface PhotoSectionProps extends PhotoCollection {
  /** A status pill. */
  children?: ReactNode;
}

/** The top of a card: its title beside a single photo, or above several. */
export function PhotoSection({ children, ...collection }: PhotoSectionProps) {
  const styles = useThemedStyles(createStyles);
  const { title, photos } = collection;

  if (photos.length === 1) {
    return (
      <View style={styles.row}>
        <View style={styles.photo}>
          <PhotoRow {...collection} minColumnCount={1} />
        </View>
        <View style={styles.heading}>
          <CardHeading title={title} />
          {children}
        </View>
      </View>
    );
  }
  return (
    <>
      <CardHeading title={title}>{children}</CardHeading>
      <PhotoRow {...collection} minColumnCount={2} />
    </>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    photo: { flex: 1 },
    heading: { flex: 2, gap: spacing.xs },
  });
}
