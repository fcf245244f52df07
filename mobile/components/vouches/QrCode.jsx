import { create } from 'qrcode';
import { View } from 'react-native';

/** Lists each horizontal run of dark modules as `{ row, column, length }`, counted in modules. */
function listDarkRuns({ data, size }) {
  const rows = Array.from({ length: size }, (_, row) =>
    data.slice(row * size, (row + 1) * size).join(''),
  );
  return rows.flatMap((bits, row) =>
    Array.from(bits.matchAll(/1+/g), (run) => ({ row, column: run.index, length: run[0].length })),
  );
}

// Drawn with views, since nothing else in the app needs an SVG library.
export default function QrCode({ value, size, color }) {
  const { modules } = create(value);
  const moduleSize = size / modules.size;

  return (
    <View style={{ width: size, height: size }}>
      {listDarkRuns(modules).map(({ row, column, length }) => (
        <View
          key={`${row}:${column}`}
          style={{
            position: 'absolute',
            top: row * moduleSize,
            left: column * moduleSize,
            width: length * moduleSize,
            height: moduleSize,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
}
