import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';

describe.each(PLATFORMS)('storage on %s', platform => {
  let nativeModule;
  let storage;

  beforeEach(() => {
    nativeModule = installNativeModules(platform).RNAsyncStorage;
    storage = require('../storage').default;
  });

  test('getMany returns written values, and null for an absent key', async () => {
    await storage.setMany({ profile: '{}' });

    expect(await storage.getMany(['profile', 'absent'])).toEqual({
      profile: '{}',
      absent: null,
    });
  });

  test('setMany writes all entries to the melilot database in one native call', async () => {
    await storage.setMany({ profile: '{}', reminders: '[]' });

    expect(nativeModule.setValues.mock.calls).toEqual([
      [
        'melilot',
        [
          { key: 'profile', value: '{}' },
          { key: 'reminders', value: '[]' },
        ],
      ],
    ]);
  });

  test('getAllKeys lists the written keys', async () => {
    await storage.setMany({ profile: '{}', reminders: '[]' });

    expect(await storage.getAllKeys()).toEqual(['profile', 'reminders']);
  });

  test('clear removes every key', async () => {
    await storage.setMany({ profile: '{}' });

    await storage.clear();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('setMany rejects when the native write fails', async () => {
    nativeModule.setValues.mockRejectedValue(new Error('disk is full'));

    await expect(storage.setMany({ profile: '{}' })).rejects.toThrow(
      'disk is full',
    );
  });

  test('getMany rejects when the native read fails', async () => {
    nativeModule.getValues.mockRejectedValue(new Error('row too big'));

    await expect(storage.getMany(['profile'])).rejects.toThrow('row too big');
  });
});
