import {
  createLinePath,
  createMarkerPath,
  createRectanglesPath,
} from '../paths';

const createSegment = (x1, y1, x2, y2) => [
  { x: x1, y: y1 },
  { x: x2, y: y2 },
];

test('a line joins segments that share an end', () => {
  expect(
    createLinePath([createSegment(0, 1, 2, 3), createSegment(2, 3, 4, 5)]),
  ).toBe('M0 1L2 3L4 5');
});

test('a line breaks between segments that do not share an end', () => {
  expect(
    createLinePath([createSegment(0, 1, 2, 3), createSegment(6, 3, 8, 5)]),
  ).toBe('M0 1L2 3M6 3L8 5');
});

test('rectangles share one path', () => {
  const rectangles = [
    { x: 0, y: 1, width: 2, height: 3 },
    { x: 5, y: 1, width: 1 / 3, height: 3 },
  ];
  expect(createRectanglesPath(rectangles)).toBe('M0 1H2V4H0zM5 1H5.33V4H5z');
});

test.each([
  ['high', 'a triangle that points up', 'M10 3L17 15L3 15z'],
  ['low', 'a triangle that points down', 'M10 17L17 5L3 5z'],
  ['inRange', 'a circle', 'M5 10a5 5 0 1 0 10 0a5 5 0 1 0 -10 0z'],
])('the %s marker is %s', (rangeStatus, shape, expected) => {
  expect(createMarkerPath({ x: 10, y: 10, rangeStatus }, 5)).toBe(expected);
});
