import {Platform} from 'react-native';
import {nativeShare} from '../fakes/fakeNativeModules';
import share from 'services/share';

const getNativeOptions = () => nativeShare.open.mock.lastCall[0];

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeShare.open.mockResolvedValue({success: true});
});

test.each(['backup.json', 'summary.png'])(
  '%s is shared as one file URL',
  async fileName => {
    await share.shareFiles([`/cache/${fileName}`]);

    expect(getNativeOptions().url).toBe(`file:///cache/${fileName}`);
  },
);

test('a mixed set is shared without a type, so that Android derives it', async () => {
  await share.shareFiles(['/cache/responses.csv', '/cache/datapackage.json']);

  expect(getNativeOptions().urls).toEqual([
    'file:///cache/responses.csv',
    'file:///cache/datapackage.json',
  ]);
  expect(getNativeOptions()).not.toHaveProperty('type');
});

test('cancelling resolves', async () => {
  nativeShare.open.mockResolvedValue({success: false});

  await expect(
    share.shareFiles(['/cache/summary.csv']),
  ).resolves.toBeUndefined();
});

test('a native failure rejects', async () => {
  nativeShare.open.mockRejectedValue(new Error('activityError'));

  await expect(share.shareFiles(['/cache/summary.csv'])).rejects.toThrow(
    'activityError',
  );
});
