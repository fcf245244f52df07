import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSwapSuggestion } from '../../hooks/search/useSwapSuggestion';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import RequestSheet from '../requests/RequestSheet';
import { Button, Card, Column, IconButton, IconCircle, Row, Text } from '../ui';
import SwapSide from './SwapSide';

export default function SwapSuggestionCard() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatName } = useFormatters();
  const { suggestion, dismissSuggestion } = useSwapSuggestion();
  // A copy, because a refetch can replace `suggestion` while the member is writing the request.
  const [proposedSwap, setProposedSwap] = useState(null);

  return (
    <>
      {suggestion && (
        <Card>
          <Row style={styles.header}>
            <Column fills>
              <Text variant="section">{t('matches.swap.title')}</Text>
              <Text variant="caption" color="textMuted">
                {t('matches.swap.message', { name: formatName(suggestion.listing.owner) })}
              </Text>
            </Column>
            <IconButton
              icon="close"
              label={t('matches.swap.dismiss')}
              onPress={dismissSuggestion}
              style={styles.dismissButton}
            />
          </Row>
          <Row stacksOnLargeText>
            <SwapSide label={t('matches.swap.youGive')} listing={suggestion.offeredListing} />
            <View style={isLargeText ? styles.stackedIcon : styles.icon}>
              <IconCircle icon={isLargeText ? 'swap-vertical' : 'swap-horizontal'} />
            </View>
            <SwapSide label={t('matches.swap.youGet')} listing={suggestion.listing} />
          </Row>
          <Button
            isCompact
            label={t('matches.swap.propose')}
            onPress={() => setProposedSwap(suggestion)}
          />
        </Card>
      )}
      {proposedSwap && (
        <RequestSheet
          listingId={proposedSwap.listing.id}
          offeredListingId={proposedSwap.offeredListing.id}
          onClose={() => setProposedSwap(null)}
        />
      )}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  header: { alignItems: 'flex-start' },
  dismissButton: { marginTop: -spacing.sm, marginRight: -spacing.sm },
  // Centers the icon on the two photos.
  icon: { alignSelf: 'flex-start', marginTop: 30 },
  stackedIcon: { alignSelf: 'center' },
});
