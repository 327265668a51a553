import { projectPoints, samplePolyline } from './chartGeometry';

const AREA = { width: 100, top: 10, bottom: 50 };
const POINTS = [
  { date: '2027-01-01', valuePence: -100 },
  { date: '2027-01-02', valuePence: 300 },
  { date: '2027-01-11', valuePence: 100 },
];

test('projectPoints spaces points by their dates', () => {
  expect(projectPoints(POINTS, AREA).xs).toEqual([0, 10, 100]);
});

test('projectPoints scales the values to the plot area', () => {
  expect(projectPoints(POINTS, AREA).ys).toEqual([50, 10, 30]);
});

test('projectPoints puts a single point at the right edge, at mid-height', () => {
  expect(projectPoints(POINTS.slice(0, 1), AREA)).toEqual({
    xs: [100],
    ys: [30],
  });
});

test('samplePolyline interpolates between vertices and holds the end values', () => {
  const line = { xs: [10, 20], ys: [0, 100] };
  expect(samplePolyline(line, [0, 15, 30])).toEqual([0, 50, 100]);
});
