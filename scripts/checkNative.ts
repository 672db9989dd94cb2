// Runs the steps of a phone build that need neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { relative } from 'node:path';

import { z } from 'zod';

import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(__tests__|benchmarks|dev|e2e|scripts|test)\//;

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the standard output. A failure throws an error that includes the standard error. */
function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function checkAutolinking(): void {
  const config = autolinkingSchema.parse(
    JSON.parse(runCommand('react-native', ['config'])),
  );
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert(
      unlinkedPackages.length === 0,
      `${platform} does not autolink ${unlinkedPackages.join(', ')}`,
    );
  }
  console.log(`autolinking: ${nativePackages.length} packages on both systems`);
}

function checkCodegen(platform: Platform): void {
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
    '--forceOutputPath',
  ]);
  console.log(`${platform}: codegen ran`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also skip minification when they compile for Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourcePaths = readSourcePaths(`${bundlePath}.map`);
  const developmentPaths = sourcePaths.filter(path =>
    DEVELOPMENT_SOURCE_PATTERN.test(path),
  );
  assert(
    sourcePaths.includes('index.js'),
    `${bundlePath}.map does not list index.js`,
  );
  assert(
    developmentPaths.length === 0,
    `${bundlePath} includes ${developmentPaths.join(', ')}`,
  );

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sourcePaths.length} release modules compiled for Hermes`,
  );
}

/** Returns the bundled files, relative to the project's root. */
function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  return sources.map(source => relative('.', source));
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
