import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { getNextStep, REVIEW_STEP } from '../../../../domain/wizardSteps';
import { Button } from '../../../../shared/components/Button';
import { CardList } from '../../../../shared/components/CardList';
import { Screen } from '../../../../shared/components/Screen';
import { useBackAction } from '../../hooks/useBackAction';
import { useOdometerEntry } from '../../hooks/useOdometerEntry';
import { useWizard } from '../../hooks/useWizard';
import { useZones } from '../../hooks/useZones';
import { DeleteDraftButton } from '../DeleteDraftButton';
import { StepHeader } from '../StepHeader';
import { DateTimeRow } from './DateTimeRow';
import { DepositRow } from './DepositRow';
import { FuelCard } from './FuelCard';
import { LevelsCard } from './LevelsCard';
import { LocationRow } from './LocationRow';
import { OdometerCard } from './OdometerCard';

export function ReadingsStep() {
  const { t } = useTranslation();
  const { step, openStep } = useWizard();
  const odometer = useOdometerEntry();
  const nextStep = getNextStep(step, useZones());
  const scrollRef = useRef<ScrollView>(null);
  useBackAction(step.isFromReview ? () => openStep(REVIEW_STEP) : undefined);

  function submitReadings() {
    if (odometer.validKm !== null) {
      openStep(nextStep);
    } else {
      odometer.revealError();
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StepHeader title={t('wizard.readings.title')} />}
      footer={
        <Button
          label={
            nextStep.name === 'review'
              ? t('wizard.backToReview')
              : t('wizard.readings.start')
          }
          disabled={odometer.visibleError !== null}
          onPress={submitReadings}
        />
      }
    >
      <OdometerCard odometer={odometer} />
      <FuelCard />
      <LevelsCard />
      <CardList>
        <DepositRow />
        <DateTimeRow />
        <LocationRow />
      </CardList>
      <DeleteDraftButton />
    </Screen>
  );
}
