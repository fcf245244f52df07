import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenMapItem } from '../../hooks/map/useOpenMapItem';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Button, Card, Column, Icon, Illustration, Row, SkeletonRows, Text } from '../ui';
import MapItemRow from './MapItemRow';

function CompactCard({ illustration, title, message, onPress, children }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md" stacksOnLargeText={!onPress}>
        {!isLargeText && <Illustration name={illustration} size={48} />}
        <Column fills>
          <Text variant={isLargeText ? 'label' : 'rowTitle'} numberOfLines={3}>
            {title}
          </Text>
          {message && !isLargeText ? (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          ) : null}
        </Column>
        {children}
      </Row>
    </Card>
  );
}

/** The card under the map: the selected `item`, or else the loading, error or empty state. */
export default function MapCard({ item, query, showsFinds, onRetry }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const openItem = useOpenMapItem();

  if (item && isLargeText) {
    return (
      <CompactCard title={item.title ?? item.name} onPress={() => openItem(item)}>
        <Icon name="chevron-right" />
      </CompactCard>
    );
  }
  if (item) {
    return <MapItemRow item={item} onPress={openItem} />;
  }
  if (query.isError && !query.currentData) {
    return (
      <CompactCard illustration="cloud" title={t('common.loadFailed')}>
        <Button variant="secondary" isCompact label={t('common.tryAgain')} onPress={onRetry} />
      </CompactCard>
    );
  }
  if (!query.data) {
    return (
      <View accessible aria-busy aria-label={t('common.loading')}>
        <SkeletonRows count={1} />
      </View>
    );
  }
  return showsFinds ? (
    <CompactCard
      illustration="chair"
      title={t('finds.empty.title')}
      message={t('finds.empty.message')}
    />
  ) : (
    <CompactCard illustration="magnifier" title={t('map.noMatches')} />
  );
}

const createStyles = ({ spacing }) => ({ card: { padding: spacing.md } });
