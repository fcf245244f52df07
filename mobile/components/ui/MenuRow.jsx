import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import Column from './Column';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a CardList. `trailing` replaces the chevron, and null removes it. */
export default function MenuRow({
  icon,
  label,
  detail,
  isDestructive,
  trailing,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...props}
    >
      {icon && !isLargeText && (
        <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      )}
      <Column fills>
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? <Icon name="chevron-right" color="textMuted" /> : trailing}
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
