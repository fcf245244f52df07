import {
  BLOCK_HEIGHT_M,
  BLOCK_WIDTH_M,
  getAvenueName,
  getStreetName,
  GRID_ROTATION_DEGREES,
  toGridPoint,
} from '../../fakes/streetGrid';

const LIGHT_COLORS = { land: '#E8EEE4', road: '#FFFFFF', park: '#C5E5BB', label: '#526770' };
const DARK_COLORS = { land: '#18201D', road: '#2F3B36', park: '#1B3D2A', label: '#A0B1AA' };
// In blocks.
const PARKS = [
  { column: -0.75, row: 0, width: 0.35, height: 1 },
  { column: 0, row: 3, width: 0.55, height: 1 },
  { column: 1.55, row: 3, width: 0.45, height: 1 },
  { column: -1, row: -5, width: 0.6, height: 1 },
  { column: -1, row: -13, width: 1, height: 4 },
  { column: 0, row: 8, width: 3, height: 14 },
];
const MIN_LABELED_BLOCK_HEIGHT_PX = 22;
const MIN_DRAWN_BLOCK_HEIGHT_PX = 2;

function listIndexesAround(center, radius) {
  const first = Math.floor(center - radius);
  return Array.from({ length: Math.ceil(2 * radius) + 2 }, (_, offset) => first + offset);
}

export default function StreetGrid({ viewport, isDark }) {
  const { size, center, pixelsPerMeter, region } = viewport;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const centerPoint = toGridPoint(region);
  const blockWidth = BLOCK_WIDTH_M * pixelsPerMeter;
  const blockHeight = BLOCK_HEIGHT_M * pixelsPerMeter;
  const radius = blockHeight < MIN_DRAWN_BLOCK_HEIGHT_PX ? 0 : Math.max(size.width, size.height);
  const columns = listIndexesAround(centerPoint.column, radius / blockWidth);
  const rows = listIndexesAround(centerPoint.row, radius / blockHeight);
  const getX = (column) => (column - centerPoint.column) * blockWidth;
  const getY = (row) => (row - centerPoint.row) * blockHeight;
  const streetWidth = Math.min(18, blockHeight * 0.26);
  const avenueWidth = streetWidth * 1.45;

  return (
    <svg aria-hidden width="100%" height="100%" style={{ background: colors.land }}>
      <g transform={`translate(${center.x} ${center.y}) rotate(${GRID_ROTATION_DEGREES})`}>
        <path
          d={rows.map((row) => `M${-radius} ${getY(row)}H${radius}`).join('')}
          stroke={colors.road}
          strokeWidth={streetWidth}
        />
        <path
          d={columns.map((column) => `M${getX(column)} ${-radius}V${radius}`).join('')}
          stroke={colors.road}
          strokeWidth={avenueWidth}
        />
        {PARKS.map(({ column, row, width, height }) => (
          <rect
            key={`${column} ${row}`}
            x={getX(column) + avenueWidth / 2}
            y={getY(row) + streetWidth / 2}
            width={width * blockWidth - avenueWidth}
            height={height * blockHeight - streetWidth}
            fill={colors.park}
          />
        ))}
        {blockHeight >= MIN_LABELED_BLOCK_HEIGHT_PX && (
          <g fill={colors.label} fontFamily="JakartaMedium" fontSize={10} textAnchor="middle">
            {rows.map((row) => (
              <text
                key={`street ${row}`}
                x={getX(Math.round(centerPoint.column) + (row % 2 === 0 ? 0.5 : -0.5))}
                y={getY(row) + 3.5}
              >
                {getStreetName(row)}
              </text>
            ))}
            {columns.map((column) => (
              <text
                key={`avenue ${column}`}
                transform={`translate(${getX(column) + 3.5} ${getY(Math.round(centerPoint.row) - 3)}) rotate(-90)`}
              >
                {getAvenueName(column)}
              </text>
            ))}
          </g>
        )}
      </g>
    </svg>
  );
}
