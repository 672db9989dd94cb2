import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { QrScannerViewProps } from '../../src/interfaces/Camera';
import { createCanvasContext } from '../canvas';
import { buildDrawingUrl } from '../drawings/vanDrawing';
import { phoneStore } from '../phoneStore';
import { renderFirstPdfPage } from './pdfDocument';
import { Viewfinder } from './Viewfinder';

interface Frame {
  imageUrl: string;
  qrValue?: string;
}

export function QrScannerView({
  onScan,
  ...viewfinderProps
}: QrScannerViewProps) {
  const { isActive, onError } = viewfinderProps;
  const qrFile = useStore(phoneStore, state => state.qrFile);
  const [imageUrl, setImageUrl] = useState(() => buildDrawingUrl('rightSide'));
  const reportError = useEffectEvent(onError);
  const showFrame = useEffectEvent((frame: Frame) => {
    setImageUrl(frame.imageUrl);
    if (frame.qrValue !== undefined) {
      onScan(frame.qrValue);
    }
  });

  useEffect(() => {
    if (isActive && qrFile) {
      phoneStore.setState({ qrFile: null });
      readFrame(qrFile).then(
        frame => showFrame(frame),
        error => reportError(error),
      );
    }
  }, [isActive, qrFile]);

  return <Viewfinder {...viewfinderProps} imageUrl={imageUrl} label="" />;
}

async function readFrame(file: File): Promise<Frame> {
  const image =
    file.type === 'application/pdf'
      ? await renderFirstPdfPage(file)
      : await createImageBitmap(file);
  const { width, height } = image;
  const context = createCanvasContext(image);
  // jsQR ignores alpha, so it would read a transparent background as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  const pixels = context.getImageData(0, 0, width, height).data;
  return {
    imageUrl: context.canvas.toDataURL(),
    qrValue: decodeQrCode(pixels, width, height)?.data,
  };
}
