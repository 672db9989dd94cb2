import type { ScreenProps } from '../../../shared/types/navigation';
import { SamplePdf } from '../components/SamplePdf';
import { StoredPdf } from '../components/StoredPdf';

export function PdfScreen({ route }: ScreenProps<'Pdf'>) {
  const { source, renterLanguage } = route.params;

  return source.kind === 'sample' ? (
    <SamplePdf source={source} />
  ) : (
    <StoredPdf target={source} renterLanguage={renterLanguage} />
  );
}
