import { useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { Icon, MenuRow, Text } from '../ui';

export default function FaqItem({ question, answer }) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <MenuRow
        label={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(160)} style={styles.answer}>
          <Text color="textMuted">{answer}</Text>
        </Animated.View>
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  answer: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
