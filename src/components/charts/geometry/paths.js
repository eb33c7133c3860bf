/** SVG path data. One path holds all shapes of a kind, however many records there are. */

const round = value => Math.round(value * 100) / 100;
const formatPoint = (x, y) => `${round(x)} ${round(y)}`;

export function createCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint(x - radius, y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** `direction` is -1 for a triangle that points up and 1 for one that points down. */
function createTrianglePath(x, y, radius, direction) {
  const baseY = y - direction * radius;
  return [
    `M${formatPoint(x, y + direction * radius * 1.4)}`,
    `L${formatPoint(x + radius * 1.4, baseY)}`,
    `L${formatPoint(x - radius * 1.4, baseY)}z`,
  ].join('');
}

const CREATE_MARKER_BY_STATUS = {
  low: (x, y, radius) => createTrianglePath(x, y, radius, 1),
  inRange: createCirclePath,
  high: (x, y, radius) => createTrianglePath(x, y, radius, -1),
};

export function createMarkerPath({ x, y, rangeStatus }, radius) {
  return CREATE_MARKER_BY_STATUS[rangeStatus](x, y, radius);
}

export function createRectanglesPath(rectangles) {
  return rectangles
    .map(
      ({ x, y, width, height }) =>
        `M${formatPoint(x, y)}H${round(x + width)}V${round(y + height)}H${round(x)}z`,
    )
    .join('');
}

/** Joins the segments that share an end, and lifts the pen between the others. */
export function createLinePath(segments) {
  return segments
    .map(([start, end], index) => {
      const previousEnd = segments[index - 1]?.[1];
      const isJoined =
        previousEnd?.x === start.x && round(previousEnd.y) === round(start.y);
      const move = isJoined ? '' : `M${formatPoint(start.x, start.y)}`;
      return `${move}L${formatPoint(end.x, end.y)}`;
    })
    .join('');
}
