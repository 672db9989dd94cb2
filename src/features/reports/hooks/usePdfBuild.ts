import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PdfTarget } from '../../../services/pdf/pdfTarget';
import { useServices } from '../../../shared/contexts';

export interface PdfBuild {
  kind: PdfTarget['kind'];
  hasStarted: boolean;
  /** The loaded fraction of the photos, from 0 to 1. */
  photoFraction: number;
  error: Error | null;
  startBuild: () => void;
  buildWithoutLostFiles: () => void;
}

export function usePdfBuild(
  target: PdfTarget,
  startsAutomatically: boolean,
): PdfBuild {
  const { pdfs } = useServices();
  const [photoFraction, setPhotoFraction] = useState(0);
  const { mutate, isIdle, error } = useMutation({
    onMutate: () => setPhotoFraction(0),
    mutationFn: (acceptsLostFiles: boolean) =>
      pdfs.buildPdf(target, { acceptsLostFiles, onProgress: setPhotoFraction }),
  });

  useEffect(() => {
    if (startsAutomatically) {
      mutate(false);
    }
  }, [startsAutomatically, mutate]);

  return {
    kind: target.kind,
    hasStarted: startsAutomatically || !isIdle,
    photoFraction,
    error,
    startBuild: () => mutate(false),
    buildWithoutLostFiles: () => mutate(true),
  };
}
