import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';

interface PhotoPagerProps {
  photoIndex: number;
  photoCount: number;
  onMove: (indexOffset: number) => void;
}

export function PhotoPager({
  photoIndex,
  photoCount,
  onMove,
}: PhotoPagerProps) {
  const { t } = useTranslation();
  const photoNumber = photoIndex + 1;

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('photos.viewer.previous')}
        disabled={photoNumber === 1}
        onPress={() => onMove(-1)}
      />
      <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
        {t('photos.viewer.position', { photoNumber, photoCount })}
      </AppText>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t('photos.viewer.next')}
        disabled={photoNumber === photoCount}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
