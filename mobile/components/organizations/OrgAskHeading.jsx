import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { useWallClockFormatters } from '../../hooks/useWallClockFormatters';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { Column, Icon, Text, Touchable } from '../ui';
import OrganizationLogo from './OrganizationLogo';

/** Leads to the organization, or on its page leads a steward to who is in. */
export default function OrgAskHeading({ orgAsk, isOnOrgPage }) {
  const { id: orgAskId, orgId } = orgAsk;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatFields } = useWallClockFormatters();
  const isLaterWeek = Date.parse(orgAsk.startsAt) > useNow();
  const weekDate = formatFields(orgAsk.weekOf, { month: 'short', day: 'numeric' });
  const captions = [
    !isOnOrgPage && orgAsk.orgName,
    isLaterWeek && t('organizations.asks.weekOf', { date: weekDate }),
    orgAsk.repeats && t('organizations.asks.repeats'),
  ].filter(Boolean);

  function handlePress() {
    if (isOnOrgPage) {
      navigation.navigate('OrgAskResponses', { orgAskId });
    } else {
      navigation.navigate('Organization', { orgId });
    }
  }

  const text = (
    <Column fills>
      <Text variant="rowTitle">{orgAsk.title}</Text>
      {captions.length > 0 && (
        <Text variant="caption" color="textMuted">
          {captions.join(' · ')}
        </Text>
      )}
    </Column>
  );

  if (isOnOrgPage && !orgAsk.canManage) {
    return text;
  }
  return (
    <Touchable
      accessibilityHint={isOnOrgPage ? t('organizations.asks.whoIsIn') : undefined}
      pressedScale={0.98}
      onPress={handlePress}
      style={styles.button}
    >
      {!isOnOrgPage && !isLargeText && (
        <OrganizationLogo orgId={orgId} url={orgAsk.orgLogoUrl} size={44} />
      )}
      {text}
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
});
