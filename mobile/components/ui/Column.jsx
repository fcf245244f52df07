import { View } from 'react-native';
import { spacing } from '../../styles/theme';

const FILL_STYLE = { flexGrow: 1, flexShrink: 1 };

/** Children one under another. With `fills` it takes the free space of its Row, and its text wraps. */
export default function Column({ gap, fills, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, fills && FILL_STYLE, style]} {...props} />;
}
