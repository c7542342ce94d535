import '../support/nativeModules/fileSystem';
import { nativeShare } from '../support/nativeModules/share';
import { deviceSharing } from '../../services/device/deviceSharing';

const shareText = () => deviceSharing.shareText('Gig board', 'Tuner, drive');
const shareFile = () =>
  deviceSharing.shareFile('cache/Riff in F#.wav', 'audio/wav');

beforeEach(() => {
  nativeShare.open.mockReset().mockResolvedValue({ success: true });
});

test('shareText passes the title as the subject and the text as the message', async () => {
  await shareText();
  expect(nativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ subject: 'Gig board', message: 'Tuner, drive' }),
  );
});

test('shareFile passes a percent-encoded URI and the MIME type', async () => {
  await shareFile();
  expect(nativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['file:///App%20Data/Caches/Riff%20in%20F%23.wav'],
      type: 'audio/wav',
    }),
  );
});

test('shareFile rejects a path outside the cache', async () => {
  await expect(
    deviceSharing.shareFile('documents/take.wav', 'audio/wav'),
  ).rejects.toThrow('must be under cache/');
});

describe.each([
  ['shareText', shareText],
  ['shareFile', shareFile],
])('%s', (_name, openShareSheet) => {
  test('resolves on cancellation', async () => {
    nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    await expect(openShareSheet()).resolves.toBeUndefined();
  });

  test('rejects on a native error', async () => {
    nativeShare.open.mockRejectedValue(new Error('not_available'));
    await expect(openShareSheet()).rejects.toThrow('not_available');
  });
});
