import type { ScreenProps } from '../../../shared/types/navigation';
import { PrintablePdf } from '../components/PrintablePdf';
import { StoredPdf } from '../components/StoredPdf';

export function PdfScreen({ route }: ScreenProps<'Pdf'>) {
  const { source, renterLanguage } = route.params;

  return source.kind === 'sample' || source.kind === 'qrLabel' ? (
    <PrintablePdf source={source} />
  ) : (
    <StoredPdf target={source} renterLanguage={renterLanguage} />
  );
}
