import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';

const HEADING_VARIANTS = ['title', 'section'];
// As in the platforms' own type scales, large styles grow less than body text, so words still fit.
const LARGE_TEXT_STYLES = { title: 'compactTitle', section: 'compactSection' };

/** `variant` names a typography token and `color` a color token. */
export default function Text({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const largeTextStyle = useIsLargeText() && styles[LARGE_TEXT_STYLES[variant]];

  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      style={[
        styles[variant],
        largeTextStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const createStyles = ({ typography }) => ({
  ...typography,
  compactTitle: { fontSize: 20, lineHeight: 24 },
  compactSection: { fontSize: 17, lineHeight: 22 },
  centered: { textAlign: 'center' },
});
