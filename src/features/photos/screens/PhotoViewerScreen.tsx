import { I18nextProvider } from 'react-i18next';

import { assertFound } from '../../../domain/errors';
import { getI18n } from '../../../i18n';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { ThemeProvider } from '../../../shared/theme/ThemeProvider';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PhotoViewer } from '../components/PhotoViewer';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const appLanguage = useLanguage();
  const { photoId, language = appLanguage, ...viewerProps } = route.params;
  const initialPhoto = viewerProps.photos.find(({ id }) => id === photoId);
  assertFound(initialPhoto, 'photo', photoId);

  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeProvider preference="dark">
        <PhotoViewer
          {...viewerProps}
          initialPhoto={initialPhoto}
          onClose={navigation.goBack}
        />
      </ThemeProvider>
    </I18nextProvider>
  );
}
