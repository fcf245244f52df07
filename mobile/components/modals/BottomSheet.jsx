import { Overlay } from '@gluestack-ui/overlay';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import BottomBar from '../common/BottomBar';
import { Column, IconButton, Row, Text } from '../ui';
import Backdrop from './Backdrop';
import SheetScrollView from './SheetScrollView';

/**
 * The children render in OverlayHost, outside the screen: they cannot call `useRoute`, and a text
 * field's state must live in them or in a form. Close the sheet before navigating.
 */
export default function BottomSheet({ isOpen, title, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  // A link or a push can open another screen, which the sheet must not cover.
  if (!isOpen || !isFocused) {
    return null;
  }
  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <Backdrop title={title} onClose={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { paddingTop: insets.top }]}
        >
          <Animated.View
            entering={SlideInDown.duration(240)}
            style={[styles.sheet, !footer && { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.header}>
              <Column fills>
                <Text variant="section">{title}</Text>
              </Column>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
            {footer && <BottomBar>{footer}</BottomBar>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Backdrop>
    </Overlay>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
