export const FAKE_FILE_PATH = '/cache/melilot-report.pdf';

/** The pdf service in memory. `files` holds the options of each file that exists. */
export default function createFakePdf() {
  const pdf = {
    files: [],
    failsRendering: false,
    failsDeleting: false,

    async createFile(options) {
      if (pdf.failsRendering) {
        throw new Error('Injected render failure');
      }
      pdf.files.push(options);
      return FAKE_FILE_PATH;
    },

    async deleteFiles() {
      if (pdf.failsDeleting) {
        throw new Error('Injected deletion failure');
      }
      pdf.files = [];
    },
  };
  return pdf;
}
