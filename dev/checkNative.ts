// Runs the parts of the phone builds that need neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAutolinking } from './nativeChecks/autolinking';
import { evaluateBundledModules } from './nativeChecks/bundleEvaluation';
import { measurePackageSizes } from './nativeChecks/packageSizes';
import {
  buildReleaseBundle,
  checkBundleSources,
  checkBytecodeSize,
  type ReleaseBundle,
} from './nativeChecks/releaseBundle';
import { PLATFORMS, runCodegen, type Platform } from './nativeChecks/toolchain';

const REPORTED_PACKAGE_COUNT = 15;

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

function printSizes(platform: Platform, bundle: ReleaseBundle) {
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecodeBytes)} of bytecode. JavaScript by package:`,
  );
  const packageSizes = measurePackageSizes(bundle);
  for (const { name, bytes } of packageSizes.slice(0, REPORTED_PACKAGE_COUNT)) {
    console.log(`  ${formatMegabytes(bytes)}  ${name}`);
  }
}

function checkPlatform(platform: Platform, outputDirectory: string) {
  runCodegen(platform, outputDirectory);
  console.log(`${platform}: codegen passed`);

  const bundle = buildReleaseBundle(platform, outputDirectory);
  printSizes(platform, bundle);
  checkBundleSources(bundle.sourceMap.sources);
  checkBytecodeSize(bundle.bytecodeBytes);

  const moduleCount = evaluateBundledModules(bundle);
  console.log(`${platform}: ${moduleCount} bundled modules evaluated`);
}

const libraryCount = checkAutolinking();
console.log(`${libraryCount} native libraries autolink on both platforms`);

const outputDirectory = mkdtempSync(join(tmpdir(), 'strumwright-'));
try {
  PLATFORMS.forEach(platform => checkPlatform(platform, outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
