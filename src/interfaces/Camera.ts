import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Resolves to the path of a temporary image file, which the caller deletes. */
  capturePhoto(): Promise<string>;
}

/** A viewfinder fills its parent. */
export interface ViewfinderProps {
  /** False releases the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  /** The device has no camera, or the camera failed. */
  onError: (error: Error) => void;
}

export interface CameraViewProps extends ViewfinderProps {
  ref: Ref<CameraHandle>;
  /** The name of what is being photographed, such as a zone's name. */
  accessibilityLabel: string;
}

export interface QrScannerViewProps extends ViewfinderProps {
  onScan: (value: string) => void;
}

export interface Camera {
  CameraView: ComponentType<CameraViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
  /** How `CameraView` shows its frame, however the phone is held. */
  frameOrientation: 'portrait' | 'landscape';
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
}
