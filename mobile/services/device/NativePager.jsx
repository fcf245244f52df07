import { Children } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export default function NativePager({
  initialIndex = 0,
  isScrollEnabled = true,
  onIndexChange,
  style,
  children,
}) {
  return (
    <PagerView
      style={style}
      initialPage={initialIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {Children.map(children, (page) => (
        <View collapsable={false}>{page}</View>
      ))}
    </PagerView>
  );
}
