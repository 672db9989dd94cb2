import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REVIEW_STEP } from '../../../../domain/wizardSteps';
import { Button } from '../../../../shared/components/Button';
import { IconButton } from '../../../../shared/components/IconButton';
import { useServices } from '../../../../shared/contexts';
import { useAction } from '../../../../shared/hooks/useAction';
import { refreshRecordQueries } from '../../../../shared/queryClient';
import { useBackAction } from '../../hooks/useBackAction';
import type { PhotoQueue } from '../../hooks/usePhotoQueue';
import { useWizard } from '../../hooks/useWizard';
import type { DraftZone } from '../../hooks/useZone';
import { ZoneHeader } from '../ZoneHeader';
import { ItemSummary } from './ItemSummary';
import { PhotoCamera } from './PhotoCamera';
import { PhotoSummary } from './PhotoSummary';
import { ReferenceLayer } from './ReferenceLayer';

interface ZoneCameraProps {
  zone: DraftZone;
  queue: PhotoQueue;
  isPaused: boolean;
  onConfirm: () => void;
}

export function ZoneCamera({
  zone,
  queue,
  isPaused,
  onConfirm,
}: ZoneCameraProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { inspection } = useServices();
  const { reportId, step, openStep, closeWizard } = useWizard();
  const [isOverlayOn, setIsOverlayOn] = useState(false);
  const { id: zoneEntryId, name, photos, reference, confirmation } = zone;
  const photoCount =
    photos.length +
    queue.pendingPhotos.filter(
      ({ target }) => target.zoneEntryId === zoneEntryId,
    ).length;
  const returnToReview = step.isFromReview
    ? () => openStep(REVIEW_STEP)
    : undefined;
  useBackAction(isPaused ? undefined : (returnToReview ?? closeWizard));

  function openDetails() {
    openStep({ ...step, name: 'details', zoneEntryId });
  }

  const { runAction: reportDamage } = useAction(async () => {
    // With known damage, the user may only want to look at it, so nothing is preselected.
    if (!zone.hasKnownDamage) {
      await inspection.setZoneOutcome(reportId, zoneEntryId, 'newDamage');
      await refreshRecordQueries(queryClient);
    }
    openDetails();
  });

  return (
    <PhotoCamera
      queue={queue}
      subject={{ name, target: { kind: 'zone', zoneEntryId } }}
      isPaused={isPaused}
      header={<ZoneHeader zone={zone} onBack={returnToReview} />}
      overlay={
        reference && (
          <ReferenceLayer
            zone={zone}
            reference={reference}
            isOverlayOn={isOverlayOn}
          />
        )
      }
      tools={
        reference?.leadPhoto && (
          <IconButton
            icon="layers-outline"
            variant={isOverlayOn ? 'primary' : 'overlay'}
            accessibilityLabel={
              isOverlayOn
                ? t('wizard.camera.hideOverlay')
                : t('wizard.camera.showOverlay')
            }
            onPress={() => setIsOverlayOn(!isOverlayOn)}
          />
        )
      }
      action={{
        label: t(`wizard.confirm.${confirmation}`),
        // The longest label needs the icon's width.
        trailingIcon:
          confirmation === 'unchanged' ? undefined : 'chevron-right',
        disabled: photoCount === 0,
        onPress: onConfirm,
      }}
    >
      <PhotoSummary
        latestPhoto={photos.at(-1)}
        photoCount={photoCount}
        plate={zone.plate}
        hint={t('wizard.camera.details')}
        onPress={openDetails}
      >
        <Button
          compact
          variant="secondary"
          tone="danger"
          icon="alert-outline"
          label={t('wizard.camera.damage')}
          onPress={reportDamage}
        />
      </PhotoSummary>
      {zone.items.length > 0 && (
        <ItemSummary
          key={zoneEntryId}
          items={zone.items}
          onPress={openDetails}
        />
      )}
    </PhotoCamera>
  );
}
