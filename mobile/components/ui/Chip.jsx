import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is 'checkbox', 'radio' or 'button'. A selected chip without an icon shows a check mark. */
export default function Chip({ label, icon, isSelected, role = 'checkbox', onPress, style }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  const iconName = icon ?? (isSelected ? 'check' : null);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {iconName && <Icon name={iconName} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
