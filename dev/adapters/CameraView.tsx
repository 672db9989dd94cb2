import { useImperativeHandle } from 'react';
import { useStore } from 'zustand';

import { findZoneRegion } from '../../src/i18n/domainText';
import type { CameraViewProps } from '../../src/interfaces/Camera';
import {
  buildDrawingUrl,
  renderDrawingJpeg,
  type DrawingOptions,
  type DrawingSubject,
} from '../drawings/vanDrawing';
import { phoneStore } from '../phoneStore';
import { writeTemporaryFile } from './fileStore';
import { Viewfinder } from './Viewfinder';

const DASHBOARD_LABEL =
  /odometer|dashboard|compteur|kilom[eé]t|tableau de bord|armaturen|tacho/i;
const SCRATCHED_VAN: DrawingOptions = { hasScratch: true, sky: 'evening' };

export function CameraView({
  ref,
  accessibilityLabel,
  ...viewfinderProps
}: CameraViewProps) {
  const { photoUrls, captureCount, isVanScratched } = useStore(phoneStore);
  const photoUrl = photoUrls[captureCount % photoUrls.length];
  const subject = findSubject(accessibilityLabel);
  const drawingOptions = isVanScratched ? SCRATCHED_VAN : {};

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = photoUrl
        ? await (await fetch(photoUrl)).blob()
        : await renderDrawingJpeg(subject, drawingOptions);
      phoneStore.setState({ captureCount: captureCount + 1 });
      return writeTemporaryFile('capture.jpg', photo);
    },
  }));

  return (
    <Viewfinder
      {...viewfinderProps}
      imageUrl={photoUrl ?? buildDrawingUrl(subject, drawingOptions)}
      label={accessibilityLabel}
    />
  );
}

function findSubject(label: string): DrawingSubject {
  return (
    findZoneRegion(label) ??
    (DASHBOARD_LABEL.test(label) ? 'dashboard' : 'equipment')
  );
}
