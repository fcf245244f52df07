import { Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import MenuRow from './MenuRow';

/** A row of a CardList. The whole row is the control, so the switch itself only shows the state. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            ios_backgroundColor={colors.inputBorder}
            thumbColor={colors.onHeader}
          />
        </View>
      }
      style={isLargeText && styles.wrapping}
      {...rowProps}
    />
  );
}

const createStyles = () => ({
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  indicator: { pointerEvents: 'none' },
});
