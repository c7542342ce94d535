import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { PLATFORMS, runReactNativeCli, type Platform } from './toolchain';

type PlatformConfigs = Partial<Record<Platform, object | null>>;

interface CliConfig {
  project: PlatformConfigs;
  dependencies: Record<string, { platforms: PlatformConfigs } | undefined>;
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return (
    packageName !== 'react-native' &&
    fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

/** Throws unless both projects link every native library. Returns the library count. */
export function checkAutolinking(): number {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const libraries = Object.keys(dependencies).filter(isNativeLibrary);

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`The React Native CLI found no ${platform} project`);
    }
    const unlinkedLibraries = libraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedLibraries.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedLibraries.join(', ')}`,
      );
    }
  }
  return libraries.length;
}
