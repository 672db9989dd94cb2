import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EQUIPMENT_STATES,
  type EquipmentEntry,
  type EquipmentState,
} from '../../../../domain/entities/reportEntries';
import { isEquipmentComplete } from '../../../../domain/equipmentStatus';
import { listEquipmentPhotos } from '../../../../domain/zoneStatus';
import { describeEquipmentState } from '../../../../i18n/entryText';
import { IconButton } from '../../../../shared/components/IconButton';
import { ListRow } from '../../../../shared/components/ListRow';
import { SegmentedControl } from '../../../../shared/components/SegmentedControl';
import { Stepper } from '../../../../shared/components/Stepper';
import { useServices } from '../../../../shared/contexts';
import { useAutosavedValue } from '../../../../shared/forms/useAutosavedValue';
import { useErrorToast } from '../../../../shared/hooks/useErrorToast';
import { useStackNavigation } from '../../../../shared/hooks/useStackNavigation';
import { EquipmentPill } from '../../../../shared/report/EquipmentPill';
import type { Theme, Tone } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useDraft } from '../../hooks/useDraft';
import { useWizard } from '../../hooks/useWizard';
import { DraftPhotos } from '../DraftPhotos';

const STATE_TONES: Record<EquipmentState, Tone> = {
  present: 'success',
  missing: 'warning',
  damaged: 'danger',
};

interface EquipmentEditorProps {
  item: EquipmentEntry;
  zoneEntryId: string;
}

/** A complete item takes one line until it is pressed. */
export function EquipmentEditor({ item, zoneEntryId }: EquipmentEditorProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const showError = useErrorToast();
  const navigation = useStackNavigation();
  const { inspection } = useServices();
  const { reportId } = useWizard();
  const { id, nameSnapshot: name, previous, expectedQty } = item;
  const { photos, isCheckout } = useDraft(({ document }) => ({
    photos: listEquipmentPhotos(item, document.photos),
    isCheckout: document.type === 'checkout',
  }));
  const [quantity, setQuantity] = useAutosavedValue(item.qty, qty =>
    inspection.setEquipmentQuantity(reportId, id, qty),
  );
  const [isExpanded, setIsExpanded] = useState(!isEquipmentComplete(item));

  const subtitle =
    isCheckout && previous
      ? t('wizard.valueAtCheckin', {
          value:
            previous.state === 'present'
              ? previous.qty
              : describeEquipmentState({ ...item, ...previous }, { t }),
        })
      : t('wizard.details.expected', { quantity: expectedQty });

  function openCamera() {
    navigation.navigate('Capture', {
      owner: { kind: 'draft', reportId },
      target: { kind: 'equipment', zoneEntryId, equipmentEntryId: id },
      title: name,
    });
  }

  if (!isExpanded && photos.length === 0) {
    return (
      <ListRow
        title={name}
        trailing={<EquipmentPill entry={item} />}
        onPress={() => setIsExpanded(true)}
        control={
          <IconButton
            variant="plain"
            icon="camera-plus-outline"
            accessibilityLabel={t('wizard.addPhotoOf', { name })}
            onPress={openCamera}
            style={styles.cameraButton}
          />
        }
      />
    );
  }
  return (
    <View style={styles.editor}>
      <ListRow
        title={name}
        subtitle={subtitle}
        control={
          <Stepper
            accessibilityLabel={name}
            value={quantity}
            onChange={setQuantity}
          />
        }
      />
      <View style={styles.controls}>
        <SegmentedControl
          accessibilityLabel={name}
          options={EQUIPMENT_STATES.map(state => ({
            value: state,
            label: t(`domain.equipmentState.${state}`),
            tone: STATE_TONES[state],
          }))}
          value={item.state}
          onChange={state =>
            inspection.setEquipmentState(reportId, id, state).catch(showError)
          }
        />
        <DraftPhotos
          photos={photos}
          subjectName={name}
          onAddPhoto={openCamera}
        />
      </View>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    cameraButton: { marginHorizontal: -spacing.sm },
    editor: { paddingBottom: spacing.md },
    controls: { gap: spacing.sm },
  });
}
