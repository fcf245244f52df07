import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { Avatar, Column, Text, Touchable } from '../ui';

export default function ThreadTitle({ chat: { otherProfile, distanceM, isOtherProfileDeleted } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatDistance, formatName } = useFormatters();

  return (
    <Touchable
      accessibilityHint={t('chats.viewProfile')}
      disabled={isOtherProfileDeleted}
      pressedScale={0.98}
      onPress={() => navigation.navigate('NeighborProfile', { profileId: otherProfile.id })}
      style={styles.title}
    >
      {!isLargeText && <Avatar profile={otherProfile} />}
      <Column fills>
        <Text
          role="heading"
          variant={isLargeText ? 'label' : 'rowTitle'}
          color="onHeader"
          numberOfLines={isLargeText ? 2 : 1}
        >
          {formatName(otherProfile)}
        </Text>
        {distanceM !== null && !isLargeText && (
          <Text variant="caption" color="onHeader">
            {t('common.distance.about', { distance: formatDistance(distanceM) })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  title: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
