import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function FieldError({ message, style }) {
  const styles = useStyles(createStyles);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" style={style}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text role="alert" variant="captionStrong" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const createStyles = () => ({ message: { flexShrink: 1, minWidth: 0 } });
