import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import { dependencies } from '../../package.json';

// Paths are relative to the project root, which is Jest's working directory.

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the elements named `tagName` in the XML text `xml`. */
export function findElements(xml, tagName) {
  const document = new DOMParser().parseFromString(xml, 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

/** Returns the paths of the runtime dependencies' files that match `pattern`. */
export function findDependencyFiles(pattern) {
  return Object.keys(dependencies).flatMap(packageName => {
    const directory = path.posix.join('node_modules', packageName);
    return readdirSync(directory, { recursive: true })
      .map(relativePath => path.posix.join(directory, relativePath))
      .filter(filePath => pattern.test(filePath));
  });
}
