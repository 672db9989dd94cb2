import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderHandlers } from 'react-native';

import { useScrollProps } from '../hooks/useScrollProps';
import { getTint, type Theme } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { FieldScrollView } from './FieldScrollView';
import { FittedText } from './FittedText';
import { HeaderLayout } from './HeaderLayout';
import { IconButton } from './IconButton';

export interface SheetSlots {
  title: string;
  subtitle?: string;
  /** `fixed` adds no scroll view or gutters, for a child that is a list. */
  layout?: 'scroll' | 'fixed';
  /** Keeps the height constant while the content changes, as during a search. */
  fullHeight?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

interface SheetContentProps extends SheetSlots {
  isClosing: boolean;
  onClose: () => void;
  panHandlers: GestureResponderHandlers;
}

/** Ignores new props while `isClosing`, because the owner may have cleared the data on display. */
export const SheetContent = memo(
  SheetLayout,
  (_previousProps, nextProps) => nextProps.isClosing,
);

function SheetLayout({
  title,
  subtitle,
  layout = 'scroll',
  footer,
  children,
  onClose,
  panHandlers,
}: SheetContentProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps({ gap: spacing.md });

  return (
    <>
      <View {...panHandlers}>
        <View style={styles.handle} />
        <HeaderLayout
          heading={
            <>
              <FittedText role="heading" variant="heading" numberOfLines={4}>
                {title}
              </FittedText>
              {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
            </>
          }
          trailing={
            <IconButton
              icon="close"
              accessibilityLabel={t('common.dismiss')}
              onPress={onClose}
            />
          }
        />
      </View>
      {layout === 'fixed' ? (
        children
      ) : (
        <FieldScrollView {...scrollProps} alwaysBounceVertical={false}>
          {children}
        </FieldScrollView>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginTop: spacing.sm,
      borderRadius: radius.round,
      backgroundColor: getTint(color.neutral, 0.4),
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
  });
}
