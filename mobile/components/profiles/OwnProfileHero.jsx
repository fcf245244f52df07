import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileFormatters } from '../../hooks/profiles/useProfileFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import { Avatar, Column, IconButton, IconCircle, Row, Text, Touchable } from '../ui';

export default function OwnProfileHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatVoucher } = useProfileFormatters();
  const me = useMe();

  const names = (
    <Column fills>
      <Text variant="section" color="onHeader">
        {me.displayName}
      </Text>
      <Text variant="caption" color="onHeader">
        {[`@${me.username}`, formatVoucher(me)].filter(Boolean).join(isLargeText ? '\n' : ' · ')}
      </Text>
    </Column>
  );

  return (
    <>
      <Row gap="md" isSpread>
        <Touchable
          aria-label={t('profiles.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        >
          <Avatar profile={me} size={64} />
          <View style={styles.editBadge}>
            <IconCircle icon="pencil" tone="surface" size={24} />
          </View>
        </Touchable>
        {!isLargeText && names}
        <IconButton
          variant="header"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      {isLargeText && names}
    </>
  );
}

const createStyles = () => ({ editBadge: { position: 'absolute', right: -2, bottom: -2 } });
