import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../../domain/entities/photo';
import type { PhotoOwner } from '../../../services/reports/photoService';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { useAnnotations } from '../hooks/useAnnotations';
import { AnnotationCanvas } from './AnnotationCanvas';
import { BrushPicker } from './BrushPicker';
import { PhotoStage } from './PhotoStage';

interface AnnotationEditorProps {
  owner: PhotoOwner;
  photo: Photo;
  plate: string;
}

export function AnnotationEditor({
  owner,
  photo,
  plate,
}: AnnotationEditorProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useStackNavigation();
  const { photos } = useServices();
  const { annotations, brush, setBrush, addStroke, undoStroke, ensureSaved } =
    useAnnotations(owner, photo);
  const { openSheet, sheetProps } = useSheet();

  const { runAction: finishEditing } = useAction(async () => {
    await ensureSaved();
    navigation.goBack();
  });
  const { runAction: removePhoto } = useAction(async () => {
    await photos.removePhoto(owner, photo.id);
    navigation.goBack();
  });

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t('photos.annotation.title')}
          subtitle={t('photos.annotation.subtitle')}
          onClose={navigation.goBack}
          trailing={
            <IconButton
              icon="undo"
              accessibilityLabel={t('photos.annotation.undo')}
              disabled={annotations.length === 0}
              onPress={undoStroke}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          <IconButton
            icon="delete-outline"
            tone="danger"
            accessibilityLabel={t('photos.removal.action')}
            onPress={openSheet}
            style={styles.removeButton}
          />
          <Button label={t('common.done')} onPress={finishEditing} />
        </ButtonRow>
      }
    >
      <PhotoStage photo={photo} plate={plate}>
        {uri => (
          <AnnotationCanvas
            uri={uri}
            imageSize={photo}
            annotations={annotations}
            brush={brush}
            onStrokeEnd={addStroke}
          />
        )}
      </PhotoStage>
      <BrushPicker brush={brush} onChange={setBrush} />
      <ConfirmSheet
        destructive
        {...sheetProps}
        title={t('photos.removal.title')}
        message={t('photos.removal.message')}
        confirmLabel={t('common.remove')}

        onConfirm={removePhoto}
      />
    </Screen>
  );
}

function createStyles({ radius, size }: Theme) {
  return StyleSheet.create({
    removeButton: {
      width: size.button,
      height: size.button,
      borderRadius: radius.button,
    },
  });
}
