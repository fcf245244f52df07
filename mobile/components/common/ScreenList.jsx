import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStyles } from '../../hooks/useStyles';
import { getListItems } from '../../services/api/api';
import { spacing } from '../../styles/theme';
import { SkeletonRows } from '../ui';
import LoadMoreButton from './LoadMoreButton';
import { loadNextPage } from './loadNextPage';
import OfflineBanner from './OfflineBanner';
import PullToRefresh from './PullToRefresh';
import QueryState from './QueryState';

const getItemId = ({ id }) => id;

function RowSeparator() {
  return <View style={{ height: spacing.md }} />;
}

/**
 * The virtualized content of a Screen, for a list query or infinite query: it shows the offline
 * banner, `header`, then the rows or the loading, error or `empty` state. Other props go to FlashList.
 */
export default function ScreenList({
  query,
  items,
  header,
  empty,
  skeleton,
  onRefresh,
  ...listProps
}) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();

  return (
    <FlashList
      data={items ?? getListItems(query.currentData)}
      keyExtractor={getItemId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          <OfflineBanner style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.footer}>
            {query.isFetching ? (
              <SkeletonRows count={1} />
            ) : (
              <LoadMoreButton query={query} variant="secondary" />
            )}
          </View>
        ) : null
      }
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={onRefresh ?? query.refetch} />}
      // By default FlashList would scroll a new first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
      {...listProps}
    />
  );
}

const createStyles = () => ({
  header: { gap: spacing.lg, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
