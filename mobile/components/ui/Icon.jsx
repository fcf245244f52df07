import { createIconSet } from '@react-native-vector-icons/common';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../styles/fonts';
import GLYPHS from './iconGlyphs.json';

// The font package's own component would bundle the names of over 7,000 glyphs.
// `npm run glyphs` writes those that the app uses to iconGlyphs.json.
const MaterialDesignIcon = createIconSet(GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
  fontSource: FONTS.MaterialDesignIcons,
});

/** Decorative: the control around it carries the label. `color` names a color token. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcon aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
