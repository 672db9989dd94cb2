import { useState, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { VanPlaceholder } from './illustrations/VanPlaceholder';

const SIZES = {
  small: { width: 56, height: 44 },
  medium: { width: 76, height: 68 },
  large: { width: 84, height: 72 },
  tile: { width: '100%', aspectRatio: 5 / 4 },
  cover: { width: '100%', aspectRatio: 16 / 9 },
} satisfies Record<string, ViewStyle>;

export interface ThumbnailProps {
  uri?: string | null;
  size?: keyof typeof SIZES;
  /** Replaces the drawn van while there is no image. Evidence photos need it. */
  placeholderIcon?: IconName;
  caption?: string;
  /** Without it, the image is decorative. */
  accessibilityLabel?: string;
  /** Rendered over the image, in a layer of the same size. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({
  uri,
  size = 'small',
  placeholderIcon,
  caption,
  accessibilityLabel,
  children,
  style,
}: ThumbnailProps) {
  const styles = useThemedStyles(createStyles);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isDecorative = accessibilityLabel === undefined;
  const placeholder = placeholderIcon ? (
    <Icon name={placeholderIcon} tone="neutral" />
  ) : (
    <VanPlaceholder />
  );

  return (
    <View style={[styles.frame, SIZES[size], style]}>
      <View
        role="img"
        accessible={!isDecorative}
        aria-hidden={isDecorative}
        aria-label={accessibilityLabel}
        style={[StyleSheet.absoluteFill, styles.picture]}
      >
        {uri && uri !== failedUri ? (
          <Image
            source={{ uri }}
            resizeMode="cover"
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          placeholder
        )}
      </View>
      {!!children && <View style={StyleSheet.absoluteFill}>{children}</View>}
      {!!caption && (
        <View style={styles.caption}>
          <AppText variant="stamp" tone="onMedia" numberOfLines={2}>
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radius.photo,
      backgroundColor: color.surfaceRaised,
    },
    picture: { alignItems: 'center', justifyContent: 'center' },
    caption: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      maxWidth: '92%',
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.badge,
      backgroundColor: color.mediaOverlay,
    },
  });
}
