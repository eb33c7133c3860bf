import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';

const REPORT = { filePath: '/app/tmp/melilot-report.pdf', title: 'INR report' };
const FILE_URL = 'file:///app/tmp/melilot-report.pdf';
const URL_OPTIONS = { android: { url: FILE_URL }, ios: { urls: [FILE_URL] } };

describe.each(PLATFORMS)('sharePdf on %s', platform => {
  let nativeModule;
  let sharing;

  beforeEach(() => {
    nativeModule = installNativeModules(platform).RNShare;
    sharing = require('../sharing').default;
  });

  test('opens the share sheet with a titled file URL of the PDF type', async () => {
    await sharing.sharePdf(REPORT);

    expect(nativeModule.open).toHaveBeenCalledWith(
      expect.objectContaining({
        ...URL_OPTIONS[platform],
        type: 'application/pdf',
        title: 'INR report',
        subject: 'INR report',
      }),
    );
  });

  test('resolves when the user cancels', async () => {
    nativeModule.open.mockResolvedValue({
      success: false,
      message: 'CANCELED',
    });

    await expect(sharing.sharePdf(REPORT)).resolves.toBeUndefined();
  });

  test('rejects when the share sheet cannot open', async () => {
    nativeModule.open.mockRejectedValue(new Error('not_available'));

    await expect(sharing.sharePdf(REPORT)).rejects.toThrow('not_available');
  });
});
