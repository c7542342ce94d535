import { readFileSync, statSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import { join, relative, sep } from 'node:path';
import { compileBytecode, runReactNativeCli, type Platform } from './toolchain';

const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'server'];

export interface ReleaseBundle {
  code: string;
  sourceMap: SourceMapPayload;
  bytecodeBytes: number;
}

export function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The Gradle and Xcode builds also pass unminified code to hermesc.
    '--minify=false',
    // Metro's cache is not invalidated by a change to babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  compileBytecode(bundlePath, bytecodePath);

  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourceMap: JSON.parse(readFileSync(sourceMapPath, 'utf8')),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

export function checkBundleSources(sourcePaths: string[]) {
  const forbiddenPaths = sourcePaths
    .map(sourcePath => relative(process.cwd(), sourcePath))
    .filter(path => FORBIDDEN_DIRECTORIES.includes(path.split(sep)[0]));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The release bundle must not contain ${forbiddenPaths.join(', ')}`,
    );
  }
}

export function checkBytecodeSize(bytecodeBytes: number) {
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `Bytecode size ${bytecodeBytes} exceeds the limit of ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
}
