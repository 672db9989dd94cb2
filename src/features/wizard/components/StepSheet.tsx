import { useTranslation } from 'react-i18next';

import type { ZoneSummary } from '../../../domain/summaries';
import { REVIEW_STEP, type WizardStep } from '../../../domain/wizardSteps';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { ZoneMap } from '../../../shared/components/ZoneMap';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import {
  useSheetResult,
  type SheetVisibility,
} from '../../../shared/hooks/useSheetResult';
import { useWizard } from '../hooks/useWizard';

interface StepSheetProps extends SheetVisibility {
  zones: ZoneSummary[];
}

export function StepSheet({ zones, ...visibility }: StepSheetProps) {
  const { t } = useTranslation();
  const { step, openStep } = useWizard();
  const { sheetProps, closeWithResult } = useSheetResult(visibility);

  function selectStep(selectedStep: WizardStep) {
    closeWithResult(() => openStep(selectedStep));
  }

  function selectZone(zoneEntryId: string) {
    selectStep({ name: 'camera', zoneEntryId });
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('wizard.goToStep')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('wizard.readings.title')}
            onPress={() => selectStep({ name: 'readings' })}
          />
          <Button
            label={t('wizard.review.title')}
            onPress={() => selectStep(REVIEW_STEP)}
          />
        </ButtonRow>
      }
    >
      <ZoneMap
        zones={zones.filter(zone => zone.region !== null)}
        currentZoneId={step.zoneEntryId}
        onPressZone={selectZone}
      />
      <CardList>
        {zones.map(zone => (
          <ListRow
            key={zone.id}
            title={zone.name}
            tone={zone.id === step.zoneEntryId ? 'primary' : undefined}
            trailing={<ZoneStatusPill short status={zone.status} />}
            onPress={() => selectZone(zone.id)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
