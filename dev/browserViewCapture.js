const PIXEL_RATIO = 2;

function drawRect(context, element) {
  const { x, y, width, height } = element.getBBox();
  context.beginPath();
  context.roundRect(x, y, width, height, element.rx.baseVal.value);
  context.fill();
}

function drawText(context, element) {
  const { fontSize, fontFamily } = getComputedStyle(element);
  const { x, y } = element.getStartPositionOfChar(0);
  context.font = `${fontSize} ${fontFamily}`;
  context.fillText(element.textContent, x, y);
}

function drawImage(context, element, bitmap) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const radius = parseFloat(getComputedStyle(element.closest('[data-expoimage]')).borderRadius);
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.clip();
  context.drawImage(bitmap, x, y, width, height);
}

/** An image from another origin would make the canvas unreadable, so it is fetched through CORS. */
async function loadBitmap(element) {
  const response = await fetch(element.src);
  return createImageBitmap(await response.blob());
}

/**
 * A stand-in for `captureView` that repaints a view's SVG shapes and images on a canvas.
 * The web build of react-native-view-shot would draw SVG text without the app's fonts.
 */
export async function captureBrowserView(view) {
  const images = [...view.querySelectorAll('img')];
  const bitmaps = await Promise.all(images.map(loadBitmap));
  const frame = view.getBoundingClientRect();
  const canvas = document.createElement('canvas');
  canvas.width = frame.width * PIXEL_RATIO;
  canvas.height = frame.height * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-frame.x, -frame.y);

  for (const element of view.querySelectorAll('rect, text, img')) {
    context.save();
    if (element.localName === 'img') {
      drawImage(context, element, bitmaps[images.indexOf(element)]);
    } else {
      const { a, b, c, d, e, f } = element.getScreenCTM();
      const { fill, fillOpacity } = getComputedStyle(element);
      context.transform(a, b, c, d, e, f);
      context.fillStyle = fill;
      context.globalAlpha = fillOpacity;
      (element.localName === 'rect' ? drawRect : drawText)(context, element);
    }
    context.restore();
  }
  return canvas.toDataURL('image/jpeg').split(',')[1];
}
