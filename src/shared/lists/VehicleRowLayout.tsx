import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaReference } from '../../domain/entities/fields';
import { AppText } from '../components/AppText';
import { Plate } from '../components/Plate';
import { CoverThumbnail } from '../media/CoverThumbnail';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

interface VehicleRowLayoutProps {
  cover: MediaReference | null;
  thumbnailSize?: 'medium' | 'large';
  title: string;
  subtitle: string;
  /** Shown in full under `subtitle`. */
  warning?: string | null;
  plate: string;
  /** Shown beside the title. */
  time?: string;
  /** Shown beside the plate. It wraps under it when the row is narrow. */
  pill: ReactNode;
}

/** The picture, name, plate and status with which Home, Rentals, Fleet and History show a van. */
export function VehicleRowLayout({
  cover,
  thumbnailSize = 'large',
  title,
  subtitle,
  warning,
  plate,
  time,
  pill,
}: VehicleRowLayoutProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <CoverThumbnail cover={cover} size={thumbnailSize} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {!!time && <AppText variant="readingSmall">{time}</AppText>}
        </View>
        <AppText variant="secondary" numberOfLines={3}>
          {subtitle}
        </AppText>
        {!!warning && (
          <AppText variant="secondary" tone="warning">
            {warning}
          </AppText>
        )}
        <View style={styles.badges}>
          {plate !== '' && <Plate plate={plate} />}
          {pill}
        </View>
      </View>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    body: { flex: 1 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      marginTop: spacing.xs,
    },
  });
}
