import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';
import { TEMPORARY_DIRECTORY } from '../../../test/native/modules/fileSystem';

const REPORT = {
  html: '<p>INR 2.4</p>',
  fileName: 'melilot-report-2027-01-10',
  paper: { width: 595, height: 842, margin: 36 },
};
const RENDER_TIMEOUT_MS = 90000;

describe.each(PLATFORMS)('pdf on %s', platform => {
  let convert;
  let fileSystem;
  let pdf;

  beforeEach(() => {
    jest.useFakeTimers();
    const nativeModules = installNativeModules(platform);
    convert = nativeModules.HtmlToPdf.convert;
    fileSystem = nativeModules.ReactNativeFs;
    pdf = require('../pdf').default;
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  function delayNextRender(delayMs) {
    const renderFile = convert.getMockImplementation();
    convert.mockImplementationOnce(async options => {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      return renderFile(options);
    });
  }

  test('createFile resolves with the path of the written file', async () => {
    const filePath = await pdf.createFile(REPORT);

    expect([...fileSystem.fileSizes.keys()]).toEqual([filePath]);
  });

  test('createFile passes the paper size, margin and a white background, and no directory', async () => {
    await pdf.createFile(REPORT);

    expect(convert).toHaveBeenCalledWith({
      html: REPORT.html,
      fileName: REPORT.fileName,
      width: 595,
      height: 842,
      padding: 36,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
  });

  test('createFile rejects when the render fails', async () => {
    convert.mockRejectedValue(new Error('Layout failed'));

    await expect(pdf.createFile(REPORT)).rejects.toThrow('Layout failed');
  });

  test('createFile rejects when the file was not written', async () => {
    convert.mockResolvedValue({ filePath: '/app/tmp/missing.pdf' });

    await expect(pdf.createFile(REPORT)).rejects.toThrow('ENOENT');
  });

  test('createFile rejects when the file is empty', async () => {
    fileSystem.fileSizes.set('/app/tmp/empty.pdf', 0);
    convert.mockResolvedValue({ filePath: '/app/tmp/empty.pdf' });

    await expect(pdf.createFile(REPORT)).rejects.toThrow('is empty');
  });

  test('createFile rejects when the render exceeds the timeout', async () => {
    delayNextRender(RENDER_TIMEOUT_MS + 1);

    const errorPromise = pdf.createFile(REPORT).catch(error => error);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);

    expect(await errorPromise).toEqual(
      new Error('PDF render exceeded 90000 ms'),
    );
  });

  test('createFile leaves no timer after a render', async () => {
    await pdf.createFile(REPORT);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a second render starts only after the first has finished', async () => {
    delayNextRender(1000);

    pdf.createFile(REPORT);
    pdf.createFile(REPORT);

    await jest.advanceTimersByTimeAsync(999);
    expect(convert).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(convert).toHaveBeenCalledTimes(2);
  });

  test('a failed render does not block the next one', async () => {
    convert.mockRejectedValueOnce(new Error('Layout failed'));

    const results = await Promise.allSettled([
      pdf.createFile(REPORT),
      pdf.createFile(REPORT),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });

  test('deleteFiles deletes every report and no other file', async () => {
    const otherPath = `${TEMPORARY_DIRECTORY}/other.pdf`;
    fileSystem.fileSizes.set(otherPath, 100);
    await pdf.createFile(REPORT);
    await pdf.createFile({ ...REPORT, fileName: 'melilot-report-2027-01-11' });

    await pdf.deleteFiles();

    expect([...fileSystem.fileSizes.keys()]).toEqual([otherPath]);
  });

  test('deleteFiles deletes a report that was still rendering', async () => {
    delayNextRender(1000);

    await Promise.all([
      pdf.createFile(REPORT),
      pdf.deleteFiles(),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    expect(fileSystem.fileSizes.size).toBe(0);
  });

  test('deleteFiles rejects when a report cannot be deleted', async () => {
    await pdf.createFile(REPORT);
    fileSystem.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(pdf.deleteFiles()).rejects.toThrow('EACCES');
  });
});
