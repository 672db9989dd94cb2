import moment from 'moment/moment.js';

import type { Photo } from './entities/photo';

/** `AB-123-CD · 2027-06-05 10:07:12 +02:00`, the same in every language. */
export function buildStampText(photo: Photo, plate: string): string {
  const source = photo.captureSource === 'gallery' ? 'imported ' : '';
  const time = moment(photo.takenAt)
    .utcOffset(photo.utcOffsetMinutes)
    .format('YYYY-MM-DD HH:mm:ss Z');
  return `${plate} · ${source}${time}`;
}
