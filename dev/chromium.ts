import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error('No Chromium executable is on PATH. Set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Playwright launch options. With `microphoneWavPath`, Chromium's microphone plays that file. */
export function buildLaunchOptions(microphoneWavPath?: string) {
  const args = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--autoplay-policy=no-user-gesture-required',
  ];
  const microphoneArgs = microphoneWavPath
    ? [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
      ]
    : [];
  return { executablePath: findChromium(), args: [...args, ...microphoneArgs] };
}
