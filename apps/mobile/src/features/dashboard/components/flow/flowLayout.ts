export interface Point {
  x: number;
  y: number;
}

const TILE = { narrowest: 104, widest: 128, share: 0.355, height: 84 };
const ROW_GAP = 12;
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

/** The tiles' places, and each channel from the edge of one tile to the edge of another. */
export function flowLayout(availableWidth: number, withSolar: boolean, textScale: number) {
  const width = Math.min(availableWidth, WIDEST);
  const tile = {
    width: Math.round(Math.min(TILE.widest, Math.max(TILE.narrowest, width * TILE.share))),
    height: Math.round(TILE.height * textScale),
  };
  const [halfWidth, halfHeight] = [tile.width / 2, tile.height / 2];
  const around = ({ x, y }: Point) => ({ ...tile, left: x - halfWidth, top: y - halfHeight });
  const rowTop = withSolar ? tile.height + ROW_GAP : 0;
  const solar = { x: width / 2, y: halfHeight };
  const grid = { x: halfWidth, y: rowTop + halfHeight };
  const home = { x: width - halfWidth, y: grid.y };
  return {
    width,
    height: rowTop + tile.height,
    tiles: { solar: around(solar), grid: around(grid), load: around(home) },
    channels: {
      solarToGrid: elbow({ ...solar, x: solar.x - halfWidth }, { ...grid, y: rowTop }),
      solarToHome: elbow({ ...solar, x: solar.x + halfWidth }, { ...home, y: rowTop }),
      gridToHome: [
        { ...grid, x: tile.width },
        { ...home, x: width - tile.width },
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
