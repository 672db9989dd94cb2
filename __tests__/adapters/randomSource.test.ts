import { randomSource } from '../../src/adapters/randomSource';
import { idSchema } from '../../src/domain/entities/fields';

it('creates UUIDs that are valid record ids', () => {
  expect(idSchema.safeParse(randomSource.createUuid()).success).toBe(true);
});

it('creates two hexadecimal digits for each byte', () => {
  expect(randomSource.createHex(32)).toMatch(/^[0-9a-f]{64}$/);
});
