import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type SignatureView from 'react-native-signature-canvas';
import type { SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../interfaces/SignaturePad';
import { applyTimeout } from './applyTimeout';
import { TRANSPARENT_STYLE } from './transparentStyle';

const PNG_URI_PREFIX = 'data:image/png;base64,';
// A WebView that is still loading drops the request without an answer.
const READ_TIMEOUT_MS = 5_000;

/** Removes the library's frame, background and buttons. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: none; border: none; box-shadow: none;
  }
  .m-signature-pad--footer, img { display: none; }
`;

// The WebView's own loading indicator has a white background.
const WEB_VIEW_PROPS = { startInLoadingState: false };

export function createSignaturePad(
  SignatureCanvas: typeof SignatureView,
): ComponentType<SignaturePadProps> {
  return function SignaturePad({
    ref,
    accessibilityLabel,
    inkColor,
    onStrokeStart,
    onStrokeEnd,
  }: SignaturePadProps) {
    const canvasRef = useRef<SignatureViewRef>(null);
    const pendingReadsRef = useRef<((base64: string | null) => void)[]>([]);
    // A new `penColor` would reload the WebView and erase the strokes.
    const [initialInkColor] = useState(inkColor);
    // The canvas exports only its current area, so the keyboard must not shrink it.
    const [minHeight, setMinHeight] = useState(0);

    useImperativeHandle(ref, () => ({
      readSignature() {
        const result = new Promise<string | null>(resolve => {
          pendingReadsRef.current.push(resolve);
        });
        canvasRef.current?.readSignature();
        return applyTimeout(result, READ_TIMEOUT_MS, 'readSignature');
      },
      clearSignature: () => canvasRef.current?.clearSignature(),
    }));

    function resolvePendingReads(base64: string | null): void {
      pendingReadsRef.current.splice(0).forEach(resolve => resolve(base64));
    }

    function handleLayout({
      nativeEvent: { layout },
    }: LayoutChangeEvent): void {
      setMinHeight(height => Math.max(height, layout.height));
    }

    return (
      <View
        accessibilityLabel={accessibilityLabel}
        onLayout={handleLayout}
        style={styles.container}
      >
        <SignatureCanvas
          ref={canvasRef}
          penColor={initialInkColor}
          minWidth={1}
          maxWidth={3}
          webStyle={WEB_STYLE}
          webviewProps={WEB_VIEW_PROPS}
          // Stops an enclosing Android ScrollView from intercepting vertical strokes.
          nestedScrollEnabled
          onBegin={onStrokeStart}
          onEnd={onStrokeEnd}
          onOK={uri => resolvePendingReads(uri.slice(PNG_URI_PREFIX.length))}
          onEmpty={() => resolvePendingReads(null)}
          style={{ minHeight }}
          webviewContainerStyle={TRANSPARENT_STYLE}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
