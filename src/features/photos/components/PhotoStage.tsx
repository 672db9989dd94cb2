import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import type { Photo } from '../../../domain/entities/photo';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import { usePhotoUri } from '../../../shared/media/useMediaUri';
import { darkTheme } from '../../../shared/theme/theme';
import { ThemeProvider } from '../../../shared/theme/ThemeProvider';
import { PhotoError } from './PhotoError';

interface PhotoStageProps {
  photo: Photo;
  plate: string;
  /** Receives the upright, stamped copy. */
  children: (uri: string) => ReactNode;
}

/** The black area around a photo, with its loading and failure states. */
export function PhotoStage({ photo, plate, children }: PhotoStageProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const query = usePhotoUri(photo, plate, 'stamped');

  return (
    <ThemeProvider preference="dark">
      <View style={styles.stage}>
        {query.isPending && (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            size="large"
            color={darkTheme.color.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
        {query.isError && (
          <ScrollView {...scrollProps}>
            <PhotoError error={query.error} onRetry={() => query.refetch()} />
          </ScrollView>
        )}
        {query.isSuccess && children(query.data)}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: darkTheme.color.media,
  },
});
