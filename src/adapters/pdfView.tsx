import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { PdfProps } from 'react-native-pdf';

import type { PdfViewProps } from '../interfaces/Pdf';
import { toFileUrl } from './fileUrl';
import { TRANSPARENT_STYLE } from './transparentStyle';

const FIT_PAGE_WIDTH = 0;

export function createPdfView(
  NativePdf: ComponentType<PdfProps>,
): ComponentType<PdfViewProps> {
  return function PdfView({ path, onLoad, onError }: PdfViewProps) {
    return (
      <NativePdf
        source={{ uri: toFileUrl(path) }}
        fitPolicy={FIT_PAGE_WIDTH}
        trustAllCerts={false}
        onLoadComplete={pageCount => onLoad(pageCount)}
        onError={onError}
        style={[StyleSheet.absoluteFill, TRANSPARENT_STYLE]}
      />
    );
  };
}
