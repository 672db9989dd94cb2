import { idSchema } from './entities/fields';

// Upper case keeps the code in QR's alphanumeric mode, which needs fewer modules.
const QR_PREFIX = 'VANPROOF:';

export function buildQrPayload(qrToken: string): string {
  return QR_PREFIX + qrToken.toUpperCase();
}

/** Returns the vehicle's `qrToken`, or null when `payload` is not a Vanproof code. */
export function parseQrPayload(payload: string): string | null {
  if (!payload.startsWith(QR_PREFIX)) {
    return null;
  }
  const qrToken = payload.slice(QR_PREFIX.length).toLowerCase();
  return idSchema.safeParse(qrToken).success ? qrToken : null;
}
