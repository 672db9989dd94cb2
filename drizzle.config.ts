import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: ['src/database/recordTables.ts', 'src/database/localTables.ts'],
  out: 'src/database/migrations',
});
