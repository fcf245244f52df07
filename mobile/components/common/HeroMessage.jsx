import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Column, Illustration, Text } from '../ui';

/** The centered illustration, title and message of a HeroScreen. */
export default function HeroMessage({ illustration, title, message, children }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Column gap="sm" style={styles.hero}>
      {!isLargeText && <Illustration name={illustration} size={88} />}
      <Text variant="title" color="onHeader" isCentered>
        {title}
      </Text>
      <Text color="onHeader" isCentered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const createStyles = () => ({ hero: { alignItems: 'center' } });
