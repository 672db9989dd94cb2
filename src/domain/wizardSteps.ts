import type { ReportDocument } from './entities/report';
import { listSigningBlockers, type SigningBlocker } from './signingRules';
import type { ZoneSummary } from './summaries';

interface StepOrigin {
  /** The step was opened to correct something, so it leads back to Review. */
  isFromReview?: boolean;
}

export interface ZoneStep extends StepOrigin {
  name: 'camera' | 'details';
  zoneEntryId: string;
}

interface ReportStep extends StepOrigin {
  name: 'readings' | 'remarks' | 'review';
  zoneEntryId?: undefined;
}

export type WizardStep = ZoneStep | ReportStep;

export const REVIEW_STEP: WizardStep = { name: 'review' };

export function getBlockerStep(blocker: SigningBlocker): WizardStep {
  switch (blocker.kind) {
    case 'photoRequired':
      return { name: 'camera', zoneEntryId: blocker.entry.id };
    case 'conditionRequired':
      return { name: 'details', zoneEntryId: blocker.entry.id };
    default:
      return { name: 'readings' };
  }
}

/** Without a `storedStep`, as for a draft from another device, returns the first incomplete step. */
export function getResumeStep(
  document: ReportDocument,
  storedStep: WizardStep | undefined,
): WizardStep {
  if (document.ownerSignature) {
    return REVIEW_STEP;
  }
  const [blocker] = listSigningBlockers(document);
  return storedStep ?? (blocker ? getBlockerStep(blocker) : REVIEW_STEP);
}

/** The walk-around visits every zone. A correction visits only the later zones that are pending. */
export function getNextStep(
  { zoneEntryId, isFromReview }: WizardStep,
  zones: ZoneSummary[],
): WizardStep {
  const nextZone = zones
    .slice(zones.findIndex(zone => zone.id === zoneEntryId) + 1)
    .find(zone => !isFromReview || zone.status === 'pending');
  return nextZone
    ? { name: 'camera', zoneEntryId: nextZone.id, isFromReview }
    : REVIEW_STEP;
}
