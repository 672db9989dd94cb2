import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { HeaderLayout } from './HeaderLayout';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a cross, for a modal screen. */
  onClose?: () => void;
  trailing?: ReactNode;
  /** Fixed content under the title, such as `ProgressSegments`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  trailing,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();

  return (
    <HeaderLayout
      leading={
        <>
          {onBack && (
            <IconButton
              icon="arrow-left"
              accessibilityLabel={t('common.back')}
              onPress={onBack}
            />
          )}
          {onClose && (
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          )}
        </>
      }
      heading={
        <View>
          <FittedText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </FittedText>
          {!!subtitle && (
            <AppText variant="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
      }
      trailing={trailing}
    >
      {children}
    </HeaderLayout>
  );
}
