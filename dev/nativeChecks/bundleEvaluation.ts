import { relative, sep } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import type { ReleaseBundle } from './releaseBundle';

/** Code under these paths needs no native module. */
const EVALUATED_PATH_PATTERN =
  /^(audio|model|text|theory|node_modules\/(@tanstack|@tonaljs|date-fns|echarts|fflate|marked|papaparse|tslib|zod|zrender))\//;
/** Metro's calls that start React Native and the app. */
const ENTRY_CALL_PATTERN = /^__r\(\d+\);$/gm;

/** Returns the module paths, indexed by Metro's module id. */
function listModulePaths({ sourceMap }: ReleaseBundle): string[] {
  const paths = sourceMap.sources.map(sourcePath =>
    relative(process.cwd(), sourcePath).replaceAll(sep, '/'),
  );
  // Polyfills have no id, and precede the entry module.
  return paths.slice(paths.indexOf('index.js'));
}

/**
 * Evaluates the platform-independent modules without Node or browser globals.
 * Metro resolves some packages to files that neither Jest nor Vite loads.
 * Returns the number of evaluated modules.
 */
export function evaluateBundledModules(bundle: ReleaseBundle): number {
  const context = createContext();
  runInContext(
    "var self = this, window = this, navigator = { product: 'ReactNative' };",
    context,
  );
  runInContext(bundle.code.replace(ENTRY_CALL_PATTERN, ''), context);

  const modules = [...listModulePaths(bundle).entries()].filter(([, path]) =>
    EVALUATED_PATH_PATTERN.test(path),
  );
  for (const [moduleId, path] of modules) {
    try {
      runInContext(`__r(${moduleId})`, context);
    } catch (cause) {
      throw new Error(`Bundled module ${path} failed to evaluate`, { cause });
    }
  }
  return modules.length;
}
