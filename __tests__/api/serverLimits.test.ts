import { z } from 'zod';

import openApi from '../../backend/openapi.json';
import { addendumSchema } from '../../src/domain/entities/addendum';
import { brandingSchema } from '../../src/domain/entities/branding';
import { rentalSchema } from '../../src/domain/entities/rental';
import { renterSchema } from '../../src/domain/entities/renter';
import { reportSchema } from '../../src/domain/entities/report';
import {
  equipmentItemSchema,
  vehicleSchema,
  zoneSchema,
} from '../../src/domain/entities/vehicle';
import {
  MAX_MEDIA_BYTES,
  MAX_PUSH_BYTES,
  MAX_PUSH_OP_COUNT,
} from '../../src/domain/limits';

interface JsonSchema {
  [keyword: string]: unknown;
  $ref?: string;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  prefixItems?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

const COMPARED_KEYWORDS = [
  'const',
  'enum',
  'minimum',
  'exclusiveMinimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
];

const serverSchemas: Record<string, JsonSchema> = openApi.components.schemas;
const [draftReportSchema, signedReportSchema] = reportSchema.options;

/** Reduces `schema` to its constraints, in a form that zod and Pydantic share. */
function extractConstraints(schema: JsonSchema): object {
  if (schema.$ref) {
    const name = schema.$ref.replace('#/components/schemas/', '');
    return extractConstraints(serverSchemas[name]);
  }
  const itemSchema = schema.prefixItems?.[0] ?? schema.items;
  return {
    ...Object.fromEntries(
      COMPARED_KEYWORDS.map(keyword => [keyword, schema[keyword]]),
    ),
    type: 'const' in schema ? typeof schema.const : schema.type,
    hasPattern: 'pattern' in schema,
    required: [...(schema.required ?? [])].sort(),
    anyOf: schema.anyOf?.map(extractConstraints),
    items: itemSchema && extractConstraints(itemSchema),
    properties: Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([name, property]) => [
        name,
        extractConstraints(property),
      ]),
    ),
  };
}

describe('the server', () => {
  it.each(
    Object.entries({
      Branding: brandingSchema,
      Vehicle: vehicleSchema,
      Zone: zoneSchema,
      EquipmentItem: equipmentItemSchema,
      Renter: renterSchema,
      Rental: rentalSchema,
      DraftReport: draftReportSchema,
      SignedReport: signedReportSchema,
      Addendum: addendumSchema,
    }),
  )('has the same fields and limits as the app for %s', (name, appSchema) => {
    const expectedConstraints = extractConstraints(
      z.toJSONSchema(appSchema) as JsonSchema,
    );

    expect(extractConstraints(serverSchemas[name])).toEqual(
      expectedConstraints,
    );
  });

  it('has the same push limits as the app', () => {
    expect(openApi.paths['/sync/push'].post['x-max-body-bytes']).toBe(
      MAX_PUSH_BYTES,
    );
    expect(serverSchemas.PushRequest.properties?.ops.maxItems).toBe(
      MAX_PUSH_OP_COUNT,
    );
  });

  it('has the same media limit as the app', () => {
    const { content } = openApi.paths['/media/{id}'].put.requestBody;

    expect(
      content['multipart/form-data'].schema.properties.file.maxLength,
    ).toBe(MAX_MEDIA_BYTES);
  });
});
