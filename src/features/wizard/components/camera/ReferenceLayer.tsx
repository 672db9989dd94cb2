import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { collapseWhitespace, joinParts } from '../../../../domain/text';
import type { ZoneReference } from '../../../../domain/zoneReference';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import { ZONE_STATUS_APPEARANCE } from '../../../../shared/components/zoneStatusAppearance';
import { PhotoThumbnail } from '../../../../shared/media/PhotoThumbnail';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useReferenceViewer } from '../../hooks/useReferenceViewer';
import type { DraftZone } from '../../hooks/useZone';
import { PhotoOverlay } from './PhotoOverlay';

interface ReferenceLayerProps {
  zone: DraftZone;
  reference: ZoneReference;
  isOverlayOn: boolean;
}

/** The zone's earlier photo and known damage, over the live preview. */
export function ReferenceLayer({
  zone,
  reference,
  isOverlayOn,
}: ReferenceLayerProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const openViewer = useReferenceViewer(zone, reference);
  const { source, leadPhoto, damageNote } = reference;
  const { icon, tone } = ZONE_STATUS_APPEARANCE.knownDamage;

  return (
    <>
      {isOverlayOn && leadPhoto && (
        <PhotoOverlay photo={leadPhoto} plate={zone.plate} />
      )}
      {damageNote !== null && (
        <View accessible style={styles.damage}>
          <Icon name={icon} tone={tone} size={18} />
          <AppText
            variant="secondary"
            tone="onMedia"
            numberOfLines={3}
            style={styles.damageText}
          >
            {joinParts([
              t('domain.zoneStatus.knownDamage'),
              collapseWhitespace(damageNote),
            ])}
          </AppText>
        </View>
      )}
      {leadPhoto && (
        <Touchable onPress={openViewer} style={styles.inset}>
          <PhotoThumbnail
            size="tile"
            photo={leadPhoto}
            plate={zone.plate}
            caption={t(`wizard.reference.${source}`)}
          />
        </Touchable>
      )}
    </>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    damage: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.md,
      maxWidth: '74%',
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.field,
      backgroundColor: color.mediaOverlay,
    },
    damageText: { flexShrink: 1 },
    inset: {
      position: 'absolute',
      left: spacing.md,
      bottom: spacing.md,
      width: '31%',
      borderWidth: 2,
      borderColor: color.onMedia,
      borderRadius: radius.photo + 2,
    },
  });
}
