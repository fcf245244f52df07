import { MAX_SAVED_SEARCH_COUNT } from '@stoopside/domain/schemas/search';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { useSavedSearches } from '../../hooks/search/useSavedSearches';
import { useStyles } from '../../hooks/useStyles';
import {
  CardList,
  Column,
  IconButton,
  MenuRow,
  RetryNotice,
  Row,
  SectionHeader,
  Text,
} from '../ui';

export default function SavedSearchesSection({ onSearch }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirmAction = useConfirm();
  const { query, savedSearches, removeSearch } = useSavedSearches();

  async function handleRemove(savedSearch) {
    const isConfirmed = await confirmAction({
      title: t('search.saved.confirm.title'),
      message: t('search.saved.confirm.message', { query: savedSearch.query }),
      confirmLabel: t('search.saved.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeSearch(savedSearch);
    }
  }

  if (savedSearches.length === 0) {
    return query.isError ? (
      <RetryNotice title={t('search.saved.loadFailed')} onRetry={query.refetch} />
    ) : null;
  }
  return (
    <Column gap="md">
      <SectionHeader title={t('search.saved.title')} />
      <CardList>
        {savedSearches.map((savedSearch) => (
          <Row key={savedSearch.id} style={styles.row}>
            <Column fills>
              <MenuRow
                icon="bell-ring-outline"
                label={savedSearch.query}
                trailing={null}
                onPress={() => onSearch(savedSearch.query)}
              />
            </Column>
            <IconButton
              icon="trash-can-outline"
              label={t('search.saved.remove', { query: savedSearch.query })}
              onPress={() => handleRemove(savedSearch)}
            />
          </Row>
        ))}
      </CardList>
      <Text variant="caption" color="textMuted">
        {t('search.saved.usage', { used: savedSearches.length, max: MAX_SAVED_SEARCH_COUNT })}
      </Text>
    </Column>
  );
}

const createStyles = ({ spacing }) => ({ row: { paddingRight: spacing.sm } });
