import { posix } from 'node:path';

export const TEMPORARY_DIRECTORY = '/app/tmp';

/** Mock of ReactNativeFs. `fileSizes` maps each existing path to its size in bytes. */
export function createFileSystemModule() {
  const fileSizes = new Map();

  function getEntry(path) {
    if (!fileSizes.has(path)) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return { path, name: posix.basename(path), size: fileSizes.get(path) };
  }

  return {
    fileSizes,
    getConstants: () => ({ TemporaryDirectoryPath: TEMPORARY_DIRECTORY }),
    stat: jest.fn(async path => getEntry(path)),
    readDir: jest.fn(async directory =>
      [...fileSizes.keys()]
        .filter(path => posix.dirname(path) === directory)
        .map(getEntry),
    ),
    unlink: jest.fn(async path => {
      fileSizes.delete(getEntry(path).path);
    }),
  };
}
