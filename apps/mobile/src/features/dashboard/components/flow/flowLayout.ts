export interface Point {
  x: number;
  y: number;
}

export const NODE = { width: 92, height: 80 };
const ROW_GAP = 24;
const BEND_RADIUS = 36;
const BEND_SEGMENTS = 8;
const WIDEST = 420;

/** Level from `from`, round a corner, then down to `to`. */
function elbow(from: Point, to: Point): Point[] {
  const side = Math.sign(to.x - from.x);
  const radius = Math.min(BEND_RADIUS, Math.abs(to.x - from.x));
  const bend = Array.from({ length: BEND_SEGMENTS + 1 }, (_, index) => {
    const angle = ((index / BEND_SEGMENTS) * Math.PI) / 2;
    return {
      x: to.x - side * radius * (1 - Math.sin(angle)),
      y: from.y + radius * (1 - Math.cos(angle)),
    };
  });
  return [from, ...bend, to];
}

/** The nodes' centres, and each channel from the edge of one node to the edge of another. */
export function flowLayout(availableWidth: number, withSolar: boolean) {
  const width = Math.min(availableWidth, WIDEST);
  const [halfWidth, halfHeight] = [NODE.width / 2, NODE.height / 2];
  const rowTop = withSolar ? NODE.height + ROW_GAP : 0;
  const solar = { x: width / 2, y: halfHeight };
  const grid = { x: halfWidth, y: rowTop + halfHeight };
  const home = { x: width - halfWidth, y: grid.y };
  return {
    width,
    height: rowTop + NODE.height,
    nodes: { solar, grid, home },
    channels: {
      solarToGrid: elbow({ ...solar, x: solar.x - halfWidth }, { ...grid, y: rowTop }),
      solarToHome: elbow({ ...solar, x: solar.x + halfWidth }, { ...home, y: rowTop }),
      gridToHome: [
        { ...grid, x: NODE.width },
        { ...home, x: width - NODE.width },
      ],
    },
  };
}

/** Each point with the distance travelled to reach it. */
export function measureRoute(route: readonly Point[]) {
  let distance = 0;
  return route.map((point, index) => {
    const before = route[index - 1] ?? point;
    distance += Math.hypot(point.x - before.x, point.y - before.y);
    return { ...point, distance };
  });
}

export const pathThrough = (route: readonly Point[]) =>
  route.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** A chevron just short of the route's end, which shows the direction when nothing moves. */
export function arrowHead(route: readonly Point[]): Point[] {
  const [before, end] = route.slice(-2);
  if (!before || !end) return [];
  const angle = Math.atan2(end.y - before.y, end.x - before.x);
  const [dx, dy] = [Math.cos(angle), Math.sin(angle)];
  const at = (back: number, aside: number) => ({
    x: end.x - back * dx - aside * dy,
    y: end.y - back * dy + aside * dx,
  });
  return [at(10, -4.5), at(5, 0), at(10, 4.5)];
}
