import { useTranslation } from 'react-i18next';

import { REVIEW_STEP } from '../../../../domain/wizardSteps';
import { CardList } from '../../../../shared/components/CardList';
import { Screen } from '../../../../shared/components/Screen';
import { SectionHeader } from '../../../../shared/components/SectionHeader';
import { useWizard } from '../../hooks/useWizard';
import type { DraftZone } from '../../hooks/useZone';
import { DraftPhotos } from '../DraftPhotos';
import { StepFooter } from '../StepFooter';
import { StepProgress } from '../StepProgress';
import { ZoneHeader } from '../ZoneHeader';
import { EquipmentEditor } from './EquipmentEditor';
import { OutcomeControl } from './OutcomeControl';
import { ReferenceRow } from './ReferenceRow';
import { ZoneNote } from './ZoneNote';

interface ZoneDetailsProps {
  zone: DraftZone;
  /** Undefined when Review follows. */
  nextZoneName: string | undefined;
  isLeaving: boolean;
  onConfirm: () => void;
}

export function ZoneDetails({
  zone,
  nextZoneName,
  isLeaving,
  onConfirm,
}: ZoneDetailsProps) {
  const { t } = useTranslation();
  const { step, openStep } = useWizard();

  // While the zone has no condition, the label names the one that the button records.
  const nextLabel = zone.outcome
    ? t('wizard.details.next', {
        name: nextZoneName ?? t('wizard.review.title'),
      })
    : t(`wizard.confirm.${zone.hasKnownDamage ? 'unchanged' : 'ok'}`);

  function openCamera() {
    openStep({ ...step, name: 'camera', zoneEntryId: zone.id });
  }

  return (
    <Screen
      header={
        <ZoneHeader zone={zone}>
          <StepProgress />
        </ZoneHeader>
      }
      footer={
        <StepFooter
          onBack={step.isFromReview ? () => openStep(REVIEW_STEP) : openCamera}
          action={{ label: nextLabel, busy: isLeaving, onPress: onConfirm }}
        />
      }
    >
      <DraftPhotos
        photos={zone.photos}
        subjectName={zone.name}
        tileWidth={zone.photos.length > 2 ? '31.4%' : '36.8%'}
        onAddPhoto={openCamera}
      />
      <OutcomeControl zone={zone} />
      <CardList>
        <ZoneNote zoneEntryId={zone.id} />
        {zone.reference && (
          <ReferenceRow zone={zone} reference={zone.reference} />
        )}
      </CardList>
      {zone.items.length > 0 && (
        <>
          <SectionHeader title={t('domain.equipment')} />
          <CardList>
            {zone.items.map(item => (
              <EquipmentEditor
                key={item.id}
                item={item}
                zoneEntryId={zone.id}
              />
            ))}
          </CardList>
        </>
      )}
    </Screen>
  );
}
