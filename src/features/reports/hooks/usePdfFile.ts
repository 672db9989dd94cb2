import { useEffect, useState } from 'react';

import type { PdfSource } from '../../../services/pdf/pdfFileService';
import { useServices } from '../../../shared/contexts';

interface PdfFileState {
  path: string | null;
  isDisplayed: boolean;
  error: Error | null;
}

const LOADING_STATE: PdfFileState = {
  path: null,
  isDisplayed: false,
  error: null,
};

/** Keeps `source` in a temporary file while mounted. `source` must keep its identity between renders. */
export function usePdfFile(source: PdfSource) {
  const { pdfFiles } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const pathPromise = pdfFiles.writeFile(source);
    setState(LOADING_STATE);
    pathPromise.then(
      path => isCurrent && setState({ ...LOADING_STATE, path }),
      error => isCurrent && setState({ ...LOADING_STATE, error }),
    );
    return () => {
      isCurrent = false;
      // The next launch deletes any file that remains.
      pathPromise.then(pdfFiles.deleteFile).catch(() => undefined);
    };
  }, [pdfFiles, source, retryCount]);

  return {
    ...state,
    handleLoad: () => setState(current => ({ ...current, isDisplayed: true })),
    handleError: (error: Error) => setState({ ...LOADING_STATE, error }),
    reloadFile: () => setRetryCount(count => count + 1),
  };
}
