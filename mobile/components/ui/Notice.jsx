import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import { TONES } from './tones';
import Touchable from './Touchable';

/** A tinted strip with a `title`, a `message` or both. With `onPress` it shows a chevron. */
export default function Notice({ icon, title, message, tone = 'accent', onPress }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONES[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];

  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <Column fills>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </Column>
    </>
  );

  return onPress ? (
    <Touchable pressedScale={0.98} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const createStyles = ({ spacing, radii }) => ({
  notice: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
