import { create } from 'qrcode';
import { Path, Svg } from 'react-native-svg';

// react-native-qrcode-svg draws the same, but adds a CSS parser of about 0.5 MB to the bundle.
export default function QrCode({ value, size, color }) {
  const { data: modules, size: columnCount } = create(value).modules;
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % columnCount} ${Math.floor(index / columnCount)}h1v1h-1z` : '',
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${columnCount} ${columnCount}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
