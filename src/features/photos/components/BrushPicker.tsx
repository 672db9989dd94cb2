import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ANNOTATION_COLOR_VALUES } from '../../../domain/annotationPaths';
import type { Brush } from '../../../domain/annotationStroke';
import {
  ANNOTATION_COLORS,
  ANNOTATION_TOOLS,
  type AnnotationColor,
  type AnnotationTool,
} from '../../../domain/entities/photo';
import type { IconName } from '../../../shared/components/Icon';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Touchable } from '../../../shared/components/Touchable';
import { getTint, type Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

const SWATCH_SIZE = 30;

const TOOL_ICONS: Record<AnnotationTool, IconName> = {
  arrow: 'arrow-top-right',
  circle: 'circle-outline',
  freehand: 'draw',
};

interface BrushPickerProps {
  brush: Brush;
  onChange: (brush: Brush) => void;
}

export function BrushPicker({ brush, onChange }: BrushPickerProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  function renderSwatch(color: AnnotationColor) {
    const isSelected = color === brush.color;
    const backgroundColor = ANNOTATION_COLOR_VALUES[color];
    return (
      <Touchable
        key={color}
        role="radio"
        aria-label={t(`photos.annotation.color.${color}`)}
        aria-checked={isSelected}
        onPress={() => onChange({ ...brush, color })}
        style={styles.target}
      >
        <View style={isSelected && styles.selectionRing}>
          <View style={[styles.swatch, { backgroundColor }]} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <View
        role="radiogroup"
        aria-label={t('photos.annotation.colorLabel')}
        style={styles.colors}
      >
        {ANNOTATION_COLORS.map(renderSwatch)}
      </View>
      <SegmentedControl
        accessibilityLabel={t('photos.annotation.toolLabel')}
        options={ANNOTATION_TOOLS.map(tool => ({
          value: tool,
          label: t(`photos.annotation.tool.${tool}`),
          icon: TOOL_ICONS[tool],
        }))}
        value={brush.tool}
        onChange={tool => onChange({ ...brush, tool })}
      />
    </View>
  );
}

function createStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    picker: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
    colors: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
    target: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selectionRing: {
      padding: 3,
      borderWidth: 2,
      borderColor: color.onSurface,
      borderRadius: radius.round,
    },
    swatch: {
      width: SWATCH_SIZE,
      height: SWATCH_SIZE,
      borderWidth: 1,
      borderColor: getTint(color.onSurface, 0.3),
      borderRadius: radius.round,
    },
  });
}
