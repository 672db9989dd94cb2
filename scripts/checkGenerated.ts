/** Runs each generator and fails when that changes one of its committed outputs. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const OUTPUT_PATHS_BY_SCRIPT = {
  'generate:api': ['backend/openapi.json', 'src/api/schema.generated.ts'],
  'generate:licences': ['src/features/settings/licences.generated.json'],
  'generate:migrations': ['src/database/migrations/index.generated.ts'],
  'generate:pdf-fonts': ['src/pdf/layout/fonts.generated.json'],
};

for (const [script, outputPaths] of Object.entries(OUTPUT_PATHS_BY_SCRIPT)) {
  const previousContents = new Map(
    outputPaths.map(path => [path, readFileSync(path)]),
  );
  execFileSync('npm', ['run', '--silent', script]);

  for (const [path, previousContent] of previousContents) {
    if (!previousContent.equals(readFileSync(path))) {
      console.error(
        `${path} was stale. \`npm run ${script}\` has updated it; commit the result.`,
      );
      process.exitCode = 1;
    }
  }
}
