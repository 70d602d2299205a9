const PALETTES = {
  light: {
    land: '#F1EFE8',
    park: '#D2EACB',
    street: '#FFFFFF',
    water: '#B9DCF5',
  },
  dark: {land: '#16222F', park: '#17362D', street: '#2B3B4E', water: '#0F3254'},
};

const MIN_STREET_SPACING_PX = 18;
const STREETS_PER_AVENUE = 4;

// In grid units.
const PARKS = [
  {x: -3, y: -1, width: 2, height: 1},
  {x: 4, y: -8, width: 4, height: 4},
  {x: 2, y: 4, width: 2, height: 2},
  {x: -12, y: 8, width: 4, height: 4},
  {x: -16, y: -12, width: 4, height: 2},
  {x: 12, y: 12, width: 4, height: 2},
  {x: -4, y: 16, width: 6, height: 4},
  {x: -6, y: -20, width: 2, height: 4},
  {x: 16, y: -2, width: 2, height: 2},
];
const RIVER_WIDTH = 1.4;
const RIVER_LENGTH = 240;
const getRiverX = y => 22.5 + 1.5 * Math.sin(y / 4);

function strokePath(context, width, points) {
  context.lineWidth = width;
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.stroke();
}

/** Lists the streets that cross the range of `values` on one axis. */
function listStreets(values, blockPx) {
  // Zooming out omits every second street, which keeps the density constant.
  const spacing = Math.max(
    1,
    2 ** Math.ceil(Math.log2(MIN_STREET_SPACING_PX / blockPx)),
  );
  const firstIndex = Math.floor(Math.min(...values) / spacing);
  const lastIndex = Math.ceil(Math.max(...values) / spacing);

  const streets = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const isAvenue = index % STREETS_PER_AVENUE === 0;
    streets.push({
      offset: index * spacing,
      width: spacing * (isAvenue ? 0.16 : 0.06),
    });
  }
  return streets;
}

function drawStreets(context, corners, blockPx) {
  const columns = listStreets(
    corners.map(({x}) => x),
    blockPx,
  );
  const rows = listStreets(
    corners.map(({y}) => y),
    blockPx,
  );
  for (const {offset, width} of columns) {
    strokePath(
      context,
      width,
      rows.map(row => [offset, row.offset]),
    );
  }
  for (const {offset, width} of rows) {
    strokePath(
      context,
      width,
      columns.map(column => [column.offset, offset]),
    );
  }
}

function drawRiver(context) {
  const points = [];
  for (let y = -RIVER_LENGTH / 2; y <= RIVER_LENGTH / 2; y += 0.5) {
    points.push([getRiverX(y), y]);
  }
  strokePath(context, RIVER_WIDTH, points);
}

/**
 * Returns a square canvas that shows the street grid between `corners`: the
 * grid points at its top left, top right, bottom left and bottom right.
 */
export function drawTile({sizePx, corners, isDark}) {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = sizePx * devicePixelRatio;
  const context = canvas.getContext('2d');
  context.fillStyle = palette.land;
  context.fillRect(0, 0, canvas.width, canvas.height);

  const [topLeft, topRight, bottomLeft] = corners;
  const topEdge = [topRight.x - topLeft.x, topRight.y - topLeft.y];
  const leftEdge = [bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y];
  const tileToGrid = new DOMMatrix([
    ...topEdge,
    ...leftEdge,
    topLeft.x,
    topLeft.y,
  ]);
  context.setTransform(tileToGrid.scale(1 / canvas.width).inverse());

  context.fillStyle = palette.park;
  for (const {x, y, width, height} of PARKS) {
    context.fillRect(x, y, width, height);
  }
  context.strokeStyle = palette.street;
  drawStreets(context, corners, sizePx / Math.hypot(...topEdge));
  context.strokeStyle = palette.water;
  drawRiver(context);
  return canvas;
}
