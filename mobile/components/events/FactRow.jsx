import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Column, Icon, Text, Touchable } from '../ui';

/** A row of a CardList that states a fact. With `onPress` it is a button that ends in `actionIcon`. */
export default function FactRow({
  leading,
  title,
  detail,
  actionIcon = 'chevron-right',
  hint,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && leading}
      <Column fills>
        <Text variant="rowTitle">{title}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityHint={hint}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name={actionIcon} color="textMuted" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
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
