import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { Text, Touchable } from '../ui';

/** The tabs in the header of The Block. They scroll when large text makes them wider than the screen. */
export default function CommunityTabBar({ tabs, selectedTab, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const scrollViewRef = useRef(null);
  const [offsetByTab, setOffsetByTab] = useState({});
  const selectedOffset = offsetByTab[selectedTab] ?? 0;

  useEffect(() => {
    // The end of the previous tab stays in view, which shows that the row scrolls.
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedOffset - MIN_TARGET_SIZE),
      animated: false,
    });
  }, [selectedOffset]);

  function handleTabLayout(tab, { x }) {
    setOffsetByTab((offsets) => ({ ...offsets, [tab]: x }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          onLayout={({ nativeEvent }) => handleTabLayout(tab, nativeEvent.layout)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <Text
            variant="captionStrong"
            color={tab === selectedTab ? 'onHeaderSelection' : 'onHeader'}
          >
            {t(`board.tabs.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  tabs: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.round,
  },
  selectedTab: { backgroundColor: colors.headerSelection },
});
