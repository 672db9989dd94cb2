import type { PdfSource } from '../../services/pdf/pdfFileService';
import { useServices } from '../contexts';
import { useAction } from '../hooks/useAction';

export type PdfSharing = ReturnType<typeof usePdfSharing>;

export function usePdfSharing(source: PdfSource) {
  const { sharing } = useServices();

  return {
    share: useAction(() => sharing.sharePdf(source)),
    print: useAction(() => sharing.printPdf(source)),
  };
}
