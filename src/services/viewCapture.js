import { captureRef } from 'react-native-view-shot';

/**
 * Captures `viewInstance` as a PNG data URI at the screen's pixel density.
 * That is the sharpest result: the `width` and `height` options only rescale the bitmap.
 * The view must be visible and opaque, with `collapsable={false}`.
 */
function captureDataUri(viewInstance) {
  return captureRef(viewInstance, { format: 'png', result: 'data-uri' });
}

export default { captureDataUri };
