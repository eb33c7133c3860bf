import regularFontUri from '../../assets/fonts/Inter-Regular.ttf?inline';
import semiBoldFontUri from '../../assets/fonts/Inter-SemiBold.ttf?inline';

const PIXEL_RATIO = 3;

// An SVG image cannot use the page's fonts.
const FONT_FACES = `
  @font-face { font-family: Inter-Regular; src: url(${regularFontUri}); }
  @font-face { font-family: Inter-SemiBold; src: url(${semiBoldFontUri}); }`;

/** Rasterizes the SVG inside the DOM element `view` to a PNG, as view-shot does on a phone. */
export default async function captureDataUri(view) {
  const canvas = document.createElement('canvas');
  canvas.width = view.clientWidth * PIXEL_RATIO;
  canvas.height = view.clientHeight * PIXEL_RATIO;

  const svg = view.querySelector('svg').cloneNode(true);
  svg.setAttribute('width', canvas.width);
  svg.setAttribute('height', canvas.height);
  svg.insertAdjacentHTML('afterbegin', `<style>${FONT_FACES}</style>`);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const context = canvas.getContext('2d');
  context.fillStyle = getComputedStyle(view).backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0);
  return canvas.toDataURL('image/png');
}
