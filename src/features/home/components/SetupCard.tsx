import { useTranslation } from 'react-i18next';

import type { SetupStep } from '../../../services/agendaService';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Thumbnail } from '../../../shared/components/Thumbnail';
import { useIsCompactLayout } from '../../../shared/hooks/useIsCompactLayout';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { SetupStepRow } from './SetupStepRow';

const SETUP_STEPS: SetupStep[] = ['addVehicle', 'addRental', 'makeReport'];

interface SetupCardProps {
  nextStep: SetupStep;
  /** A draft or handover above this card already leads to the last step. */
  hasDueWork: boolean;
}

export function SetupCard({ nextStep, hasDueWork }: SetupCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const stepActions: Record<SetupStep, () => void> = {
    addVehicle: () => navigation.navigate('VehicleForm'),
    addRental: () => navigation.navigate('RentalForm'),
    makeReport: () => navigation.navigate('Tabs', { screen: 'Rentals' }),
  };

  return (
    <Card>
      {nextStep !== 'makeReport' && !isCompact && <Thumbnail size="cover" />}
      <AppText role="heading" variant="heading">
        {t('home.setup.title')}
      </AppText>
      {SETUP_STEPS.map((step, stepIndex) => (
        <SetupStepRow
          key={step}
          step={step}
          stepIndex={stepIndex}
          nextStepIndex={SETUP_STEPS.indexOf(nextStep)}
        />
      ))}
      {!(nextStep === 'makeReport' && hasDueWork) && (
        <Button
          label={t(`home.setup.${nextStep}.action`)}
          onPress={stepActions[nextStep]}
        />
      )}
    </Card>
  );
}
