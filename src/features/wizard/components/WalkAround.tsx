import { StyleSheet, View } from 'react-native';

import type { ZoneStep } from '../../../domain/wizardSteps';
import { useWalkAround } from '../hooks/useWalkAround';
import { WizardContext } from '../hooks/useWizard';
import { ZoneCamera } from './camera/ZoneCamera';
import { ZoneDetails } from './details/ZoneDetails';

/** The details cover the camera instead of replacing it, so one camera instance serves every zone. */
export function WalkAround({ step }: { step: ZoneStep }) {
  const { wizard, zone, nextZone, queue, confirmZone } = useWalkAround(step);
  const showsDetails = step.name === 'details';

  return (
    <WizardContext value={wizard}>
      {/* Toggling `aria-hidden` on a flattened view would reattach the native preview. */}
      <View
        collapsable={false}
        aria-hidden={showsDetails}
        style={StyleSheet.absoluteFill}
      >
        <ZoneCamera
          zone={zone}
          queue={queue}
          isPaused={showsDetails}
          onConfirm={confirmZone}
        />
      </View>
      {showsDetails && (
        <View style={StyleSheet.absoluteFill}>
          <ZoneDetails
            key={zone.id}
            zone={zone}
            nextZoneName={nextZone?.name}
            isLeaving={queue.isDraining}
            onConfirm={confirmZone}
          />
        </View>
      )}
    </WizardContext>
  );
}
