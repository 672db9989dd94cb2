import { listSigningBlockers } from '../../../domain/signingRules';
import { ProgressSegments } from '../../../shared/components/ProgressSegments';
import { useDraft } from '../hooks/useDraft';
import { useWizard } from '../hooks/useWizard';
import { useZones } from '../hooks/useZones';

/** One segment for the readings, one for each zone and one for Review. */
export function StepProgress() {
  const { step } = useWizard();
  const zones = useZones();
  const hasValidReading = useDraft(({ document }) =>
    listSigningBlockers(document).every(blocker => 'entry' in blocker),
  );
  const segments = [
    { isComplete: hasValidReading, isCurrent: step.name === 'readings' },
    ...zones.map(zone => ({
      isComplete: zone.status !== 'pending',
      isCurrent: zone.id === step.zoneEntryId,
    })),
    {
      isComplete: false,
      isCurrent: step.name === 'review' || step.name === 'remarks',
    },
  ];

  return (
    <ProgressSegments
      stepCount={segments.length}
      currentIndex={segments.findIndex(segment => segment.isCurrent)}
      completedIndexes={segments.flatMap((segment, index) =>
        segment.isComplete ? index : [],
      )}
    />
  );
}
