import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';
import { CAPTURED_PNG_BASE64 } from '../../../test/native/modules/statelessModules';

// captureRef accepts a native tag in place of an instance; Jest's views have no tag.
const VIEW_TAG = 42;

describe.each(PLATFORMS)('captureDataUri on %s', platform => {
  let nativeModule;
  let viewCapture;

  beforeEach(() => {
    nativeModule = installNativeModules(platform).RNViewShot;
    viewCapture = require('../viewCapture').default;
  });

  test('resolves with a PNG data URI', async () => {
    expect(await viewCapture.captureDataUri(VIEW_TAG)).toBe(
      `data:image/png;base64,${CAPTURED_PNG_BASE64}`,
    );
  });

  test('rejects when the view is unmounted', async () => {
    await expect(viewCapture.captureDataUri(null)).rejects.toThrow(
      'failed to resolve view',
    );
  });

  test('rejects when the native capture fails', async () => {
    nativeModule.captureRef.mockRejectedValue(new Error('view has no size'));

    await expect(viewCapture.captureDataUri(VIEW_TAG)).rejects.toThrow(
      'view has no size',
    );
  });
});
