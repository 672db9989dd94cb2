import { useRef } from 'react';

import {
  getNextStep,
  type WizardStep,
  type ZoneStep,
} from '../../../domain/wizardSteps';
import { useAdapters, useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { usePhotoQueue } from './usePhotoQueue';
import { useWizard } from './useWizard';
import { useZone } from './useZone';
import { useZones } from './useZones';

const DOUBLE_TAP_INTERVAL_MS = 500;

export function useWalkAround(step: ZoneStep) {
  const { clock } = useAdapters();
  const { inspection } = useServices();
  const wizard = useWizard();
  const { reportId } = wizard;
  const queue = usePhotoQueue({ kind: 'draft', reportId });
  const zone = useZone(step.zoneEntryId);
  const zones = useZones();
  const nextStep = getNextStep(step, zones);
  const nextZone = zones.find(({ id }) => id === nextStep.zoneEntryId);
  const lastAdvance = useRef<{ step: WizardStep; timeMs: number } | null>(null);

  function openStep(targetStep: WizardStep): void {
    if (targetStep.zoneEntryId) {
      wizard.openStep(targetStep);
    } else {
      queue.drainQueue(() => wizard.openStep(targetStep));
    }
  }

  function closeWizard(): void {
    queue.drainQueue(wizard.closeWizard);
  }

  /** The second tap of a double tap lands on the next zone's button. */
  function isDoubleTap(): boolean {
    return (
      lastAdvance.current?.step === step &&
      Math.abs(clock.getTimeMs() - lastAdvance.current.timeMs) <
        DOUBLE_TAP_INTERVAL_MS
    );
  }

  const { runAction: confirmZone } = useAction(async () => {
    if (isDoubleTap()) {
      return;
    }
    await inspection.confirmZone(reportId, zone.id);
    lastAdvance.current = { step: nextStep, timeMs: clock.getTimeMs() };
    openStep(nextStep);
  });

  const addPhoto: typeof queue.addPhoto = (subject, file) => {
    lastAdvance.current = null;
    return queue.addPhoto(subject, file);
  };

  return {
    /** Its exits from the walk-around wait for `queue`. */
    wizard: { ...wizard, openStep, closeWizard },
    zone,
    nextZone,
    queue: { ...queue, addPhoto },
    confirmZone,
  };
}
