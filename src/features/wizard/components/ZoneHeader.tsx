import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Touchable } from '../../../shared/components/Touchable';
import { ZoneMap } from '../../../shared/components/ZoneMap';
import { useSheet } from '../../../shared/hooks/useSheet';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { useWizard } from '../hooks/useWizard';
import type { DraftZone } from '../hooks/useZone';
import { useZones } from '../hooks/useZones';
import { StepSheet } from './StepSheet';

interface ZoneHeaderProps {
  zone: DraftZone;
  /** Replaces the close button. */
  onBack?: () => void;
  children?: ReactNode;
}

export function ZoneHeader({ zone, onBack, children }: ZoneHeaderProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { closeWizard } = useWizard();
  const zones = useZones();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <ScreenHeader
        title={zone.name}
        subtitle={t('wizard.zoneOf', {
          zoneNumber: zones.findIndex(({ id }) => id === zone.id) + 1,
          zoneCount: zones.length,
        })}
        onBack={onBack}
        onClose={onBack ? undefined : closeWizard}
        trailing={
          <Touchable
            aria-label={t('wizard.goToStep')}
            onPress={openSheet}
            style={styles.map}
          >
            <ZoneMap
              size="compact"
              zones={zones}
              currentZoneId={zone.outcome === 'newDamage' ? null : zone.id}
            />
          </Touchable>
        }
      >
        {children}
      </ScreenHeader>
      <StepSheet {...sheetProps} zones={zones} />
    </>
  );
}

function createStyles({ size }: Theme) {
  return StyleSheet.create({
    map: { minHeight: size.touchTarget, justifyContent: 'center' },
  });
}
