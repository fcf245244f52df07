import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

export default function BrowserPager({
  initialIndex = 0,
  isScrollEnabled = true,
  onIndexChange,
  style,
  children,
}) {
  const scrollRef = useRef(null);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  useEffect(() => {
    scrollRef.current.scrollTo({ x: initialIndex * width, animated: false });
  }, [initialIndex, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={50}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onScroll={({ nativeEvent }) =>
        onIndexChange(Math.round(nativeEvent.contentOffset.x / width) || 0)
      }
      style={style}
    >
      {Children.map(children, (page) => (
        <View style={{ width, height }}>{page}</View>
      ))}
    </ScrollView>
  );
}
