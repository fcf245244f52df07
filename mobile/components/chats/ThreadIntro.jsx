import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from '../../hooks/useStyles';
import { Avatar, Column, StateCard, Text } from '../ui';

/** What a thread shows above its first message. */
export default function ThreadIntro({ otherProfile, isEmpty }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const name = useFormatters().formatFirstName(otherProfile);

  if (isEmpty) {
    return (
      <StateCard
        illustration="wave"
        title={t('chats.emptyThread.title', { name })}
        message={t('chats.emptyThread.message')}
      />
    );
  }
  return (
    <Column gap="sm" style={styles.intro}>
      <Avatar profile={otherProfile} size={64} />
      <Text variant="caption" color="textMuted" isCentered>
        {t('chats.threadStart')}
      </Text>
    </Column>
  );
}

const createStyles = ({ spacing }) => ({
  intro: { alignItems: 'center', paddingHorizontal: spacing.xxl, paddingTop: spacing.lg },
});
