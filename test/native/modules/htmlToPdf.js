import { randomInt } from 'node:crypto';
import { TEMPORARY_DIRECTORY } from './fileSystem';

/** Mock of HtmlToPdf, which writes to the mock of ReactNativeFs. */
export function createHtmlToPdfModule(platform, fileSystemModule) {
  return {
    convert: jest.fn(async ({ html, fileName, directory }) => {
      const outputDirectory = directory
        ? `/app/${directory}`
        : TEMPORARY_DIRECTORY;
      // Android names the file with File.createTempFile.
      const suffix = platform === 'android' ? randomInt(2 ** 32) : '';
      const filePath = `${outputDirectory}/${fileName}${suffix}.pdf`;

      fileSystemModule.fileSizes.set(filePath, html.length);
      return { filePath, numberOfPages: '1', base64: '' };
    }),
  };
}
