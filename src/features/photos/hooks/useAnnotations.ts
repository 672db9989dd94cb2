import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { completeStroke, type Brush } from '../../../domain/annotationStroke';
import type { Annotation, Photo, Point } from '../../../domain/entities/photo';
import { MAX_ANNOTATION_COUNT } from '../../../domain/limits';
import type { PhotoOwner } from '../../../services/reports/photoService';
import { useServices } from '../../../shared/contexts';
import { useErrorToast } from '../../../shared/hooks/useErrorToast';
import { useToast } from '../../../shared/hooks/useToast';

const DEFAULT_BRUSH: Brush = { tool: 'circle', color: 'red' };

/** Saves each change at once. After a failed save the marks stay, and the next save includes them. */
export function useAnnotations(owner: PhotoOwner, photo: Photo) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const [annotations, setAnnotations] = useState(photo.annotations);
  const [brush, setBrush] = useState(DEFAULT_BRUSH);

  function updateAnnotations(nextAnnotations: Annotation[]) {
    setAnnotations(nextAnnotations);
    photos.saveAnnotations(owner, photo.id, nextAnnotations).catch(showError);
  }

  function addStroke(points: Point[]) {
    const annotation = completeStroke(brush, points);
    if (!annotation) {
      return;
    }
    if (annotations.length < MAX_ANNOTATION_COUNT) {
      updateAnnotations([...annotations, annotation]);
    } else {
      showToast(t('photos.annotation.limitReached'), 'warning');
    }
  }

  return {
    annotations,
    brush,
    setBrush,
    addStroke,
    undoStroke: () => updateAnnotations(annotations.slice(0, -1)),
    ensureSaved: () => photos.saveAnnotations(owner, photo.id, annotations),
  };
}
