import { z } from 'zod';

import { MAX_ANNOTATION_COUNT, MAX_ANNOTATION_POINT_COUNT } from '../limits';
import {
  idSchema,
  mediaReferenceSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';

export const ANNOTATION_TOOLS = ['arrow', 'circle', 'freehand'] as const;
export type AnnotationTool = (typeof ANNOTATION_TOOLS)[number];

export const ANNOTATION_COLORS = ['red', 'yellow', 'blue', 'white'] as const;
export type AnnotationColor = (typeof ANNOTATION_COLORS)[number];

const coordinateSchema = z.number().min(0).max(1);

/** `[x, y]` from 0 to 1 of the upright image, rounded to three decimals. */
const pointSchema = z.tuple([coordinateSchema, coordinateSchema]);
export type Point = z.infer<typeof pointSchema>;

const annotationSchema = z.object({
  tool: z.enum(ANNOTATION_TOOLS),
  color: z.enum(ANNOTATION_COLORS),
  /** Arrow: tail, tip. Circle: centre, a point on the edge. Freehand: the stroke. */
  points: z.array(pointSchema).min(2).max(MAX_ANNOTATION_POINT_COUNT),
});
export type Annotation = z.infer<typeof annotationSchema>;

export const photoSchema = mediaReferenceSchema.extend({
  id: idSchema,
  /** `annotation` is a photo that documents an addendum. */
  kind: z.enum(['zone', 'equipment', 'odometer', 'annotation']),
  /** Set for zone and equipment photos. */
  zoneEntryId: idSchema.nullable(),
  equipmentEntryId: idSchema.nullable(),
  /** Pixel size of the upright image. */
  width: z.int32().positive(),
  height: z.int32().positive(),
  takenAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  captureSource: z.enum(['camera', 'gallery']),
  annotations: z.array(annotationSchema).max(MAX_ANNOTATION_COUNT),
});
export type Photo = z.infer<typeof photoSchema>;
export type CaptureSource = Photo['captureSource'];
