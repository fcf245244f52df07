import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';
import PostButton from './PostButton';
import TabButton from './TabButton';

/** Each tab's screen option `tabButton` holds the props of its TabButton. */
export default function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function handlePress(route) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      {...descriptors[route.key].options.tabButton}
      isSelected={index === state.index}
      onPress={() => handlePress(route)}
    />
  ));

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.frame, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <LinearGradient
        colors={[colors.backgroundTransparent, colors.background]}
        locations={[0, 0.35]}
        style={styles.fade}
      />
      <View style={styles.bar}>
        <BlurView intensity={40} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={styles.tabs}>
          {tabButtons.slice(0, 2)}
          <View style={styles.postButtonGap} />
          {tabButtons.slice(2)}
        </View>
      </View>
      <PostButton />
    </View>
  );
}

const createStyles = ({ colors, radii, shadows }) => ({
  // The top padding holds the raised button: Android ignores touches outside a parent's bounds.
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  // Fades out the content, which would otherwise show between the bar and the home indicator.
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.lg,
    right: -spacing.lg,
    pointerEvents: 'none',
  },
  bar: { borderRadius: radii.tabBar, overflow: 'hidden', boxShadow: shadows.raised },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.translucentSurface,
  },
  postButtonGap: { width: 62 },
});
