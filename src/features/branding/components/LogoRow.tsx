import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { BrandingFormValues } from '../../../domain/forms/brandingForm';
import { AddPhotoTile } from '../../../shared/components/AddPhotoTile';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { useAdapters, useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useMediaUri } from '../../../shared/media/useMediaUri';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

const LOGO_SIZE = 64;

export function LogoRow() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { gallery } = useAdapters();
  const { branding } = useServices();
  const { field } = useController<BrandingFormValues, 'logo'>({ name: 'logo' });
  const { data: uri } = useMediaUri(field.value);
  const { runAction: pickLogo, isRunning } = useAction(async () => {
    const [path] = await gallery.pickImages(1);
    if (path) {
      field.onChange(await branding.importLogo(path));
    }
  });

  const preview = (
    <View style={[styles.tile, styles.paper]}>
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <Icon name="cloud-download-outline" tone="onPaper" />
      )}
    </View>
  );

  return (
    <ListRow
      leading={
        field.value ? (
          preview
        ) : (
          <AddPhotoTile icon="image-plus" style={styles.tile} />
        )
      }
      title={field.value ? t('branding.changeLogo') : t('branding.addLogo')}
      subtitle={t('branding.logoHint')}
      disabled={isRunning}
      onPress={pickLogo}
      control={
        field.value && (
          <IconButton
            icon="delete-outline"
            accessibilityLabel={t('branding.removeLogo')}
            onPress={() => field.onChange(null)}
          />
        )
      }
    />
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    tile: { width: LOGO_SIZE, height: LOGO_SIZE },
    paper: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderWidth: 1,
      borderColor: color.outline,
      borderRadius: radius.photo,
      backgroundColor: color.paper,
    },
    image: { width: '100%', height: '100%' },
  });
}
