import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns standard output. Throws, with standard error in the message, on a non-zero exit. */
function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, { encoding: 'utf8', stdio: 'pipe' });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [REACT_NATIVE_CLI, ...args]);
}

export function runCodegen(platform: Platform, outputDirectory: string) {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
}

/** Uses the same hermesc flags as the Gradle and Xcode release builds. */
export function compileBytecode(bundlePath: string, bytecodePath: string) {
  const hermescPath = join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}
