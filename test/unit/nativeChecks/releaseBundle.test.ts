import { resolve } from 'node:path';
import {
  checkBundleSources,
  checkBytecodeSize,
} from '../../../dev/nativeChecks/releaseBundle';

test.each(['dev/main.tsx', 'test/support/fakeAudio.ts', 'server/main.ts'])(
  'rejects a bundle that contains %s',
  path => {
    expect(() =>
      checkBundleSources([resolve('index.js'), resolve(path)]),
    ).toThrow(path);
  },
);

test.each([
  'services/device/filePaths.ts',
  'node_modules/library/dev/index.js',
])('accepts a bundle that contains %s', path => {
  expect(() => checkBundleSources([resolve(path)])).not.toThrow();
});

test('the bytecode limit is 7 MB inclusive', () => {
  expect(() => checkBytecodeSize(7_000_000)).not.toThrow();
  expect(() => checkBytecodeSize(7_000_001)).toThrow('exceeds the limit');
});
