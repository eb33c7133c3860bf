import {
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { lightColors } from '../config/theme';
import createTaskQueue from '../utils/createTaskQueue';

const FILE_NAME_PREFIX = 'melilot-report';
const RENDER_TIMEOUT_MS = 90000;

// During a render, a second call is rejected on Android and orphans the first promise on iOS.
const enqueueTask = createTaskQueue();

// iOS never settles a render whose web view fails.
function rejectAfterTimeout(renderPromise) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`PDF render exceeded ${RENDER_TIMEOUT_MS} ms`));
    }, RENDER_TIMEOUT_MS);
    renderPromise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

async function renderFile({ html, fileName, paper }) {
  // Without `directory`, the file goes to TemporaryDirectoryPath, which is not
  // backed up and which the share sheet can read.
  const { filePath } = await rejectAfterTimeout(
    generatePDF({
      html,
      fileName,
      width: paper.width,
      height: paper.height,
      // The next three are for iOS. Android takes them from the CSS.
      padding: paper.margin,
      bgColor: lightColors.surface,
      shouldPrintBackgrounds: true,
    }),
  );

  // iOS resolves even when the write failed. `stat` rejects for a missing file.
  const { size } = await stat(filePath);
  if (size === 0) {
    throw new Error(`PDF file ${filePath} is empty`);
  }
  return filePath;
}

async function unlinkReports() {
  const entries = await readDir(TemporaryDirectoryPath);
  const reports = entries.filter(({ name }) =>
    name.startsWith(FILE_NAME_PREFIX),
  );
  await Promise.all(reports.map(({ path }) => unlink(path)));
}

/**
 * Renders HTML to a PDF file.
 *
 * @param {object} options
 * @param {string} options.html
 * @param {string} options.fileName ASCII, without extension, starting with FILE_NAME_PREFIX.
 * @param {{width: number, height: number, margin: number}} options.paper In points.
 * @returns {Promise<string>} The file's path, without a scheme.
 */
function createFile(options) {
  return enqueueTask(() => renderFile(options));
}

/** Deletes every generated report, including one that is still rendering. */
function deleteFiles() {
  return enqueueTask(unlinkReports);
}

export default { createFile, deleteFiles };
