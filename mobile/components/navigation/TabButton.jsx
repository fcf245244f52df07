import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Icon, Text, Touchable } from '../ui';

/** At large text sizes the label does not fit, so iOS shows it on a long press, as its own tab bar does. */
export default function TabButton({ label, dotLabel, icon, selectedIcon, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={dotLabel ? `${label}, ${dotLabel}` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={isLargeText ? 32 : 25} color={color} />
        {dotLabel ? <View style={styles.dot} /> : null}
      </View>
      {!isLargeText && (
        <Text variant="tab" color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, radii }) => ({
  tab: { flex: 1, minHeight: 66, alignItems: 'center', justifyContent: 'center', gap: 2 },
  dot: {
    position: 'absolute',
    top: -2,
    right: -4,
    width: 13,
    height: 13,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
});
