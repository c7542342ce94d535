import { SourceMap } from 'node:module';
import type { ReleaseBundle } from './releaseBundle';

const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function getPackageName(sourcePath: string): string {
  if (!sourcePath) {
    return '(JSON and generated code)';
  }
  return PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1] ?? '(app)';
}

/** Returns each package's unminified JavaScript size, largest first. */
export function measurePackageSizes({ code, sourceMap }: ReleaseBundle) {
  const mappings = new SourceMap(sourceMap);
  const bytesByPackage = new Map<string, number>();

  code.split('\n').forEach((line, lineIndex) => {
    const entry = mappings.findEntry(lineIndex, line.length);
    const sourcePath = 'originalSource' in entry ? entry.originalSource : '';
    const name = getPackageName(sourcePath);
    const lineBytes = Buffer.byteLength(line.trim());
    bytesByPackage.set(name, (bytesByPackage.get(name) ?? 0) + lineBytes);
  });

  return [...bytesByPackage]
    .map(([name, bytes]) => ({ name, bytes }))
    .sort((first, second) => second.bytes - first.bytes);
}
