import Share from 'react-native-share';

/**
 * Opens the share sheet, and resolves when the user picks a target or cancels.
 * Android resolves before the target reads `filePath`, so the file must outlive this call.
 */
async function sharePdf({ filePath, title }) {
  await Share.open({
    // Android shares a path without the scheme as plain text.
    url: `file://${filePath}`,
    type: 'application/pdf',
    title,
    subject: title,
    failOnCancel: false,
  });
}

export default { sharePdf };
