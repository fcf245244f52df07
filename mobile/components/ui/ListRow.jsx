import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import Column from './Column';
import Text from './Text';
import Touchable from './Touchable';

/** The layout of a row of a CardList. With `onPress` it is a button. Large text omits `leading`. */
export default function ListRow({
  leading,
  title,
  titleColor,
  detail,
  trailing,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  const content = (
    <>
      {!isLargeText && leading}
      <Column fills>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable pressedScale={0.98} onPress={() => onPress()} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]}>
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
