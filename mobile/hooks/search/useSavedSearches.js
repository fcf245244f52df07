import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import {
  useCreateSavedSearchMutation,
  useDeleteSavedSearchMutation,
  useListSavedSearchesQuery,
} from '../../services/api/search';
import { usePushPermission } from '../notifications/usePushPermission';
import { useMe } from '../useMe';
import { useMutationRunner } from '../useMutationRunner';
import { useVouchGuard } from '../useVouchGuard';

export function useSavedSearches() {
  const { t } = useTranslation();
  const me = useMe();
  const guardAction = useVouchGuard();
  const runMutation = useMutationRunner();
  const { requestPermission } = usePushPermission();
  const query = useListSavedSearchesQuery(undefined, { skip: me.status !== 'active' });
  const [createSavedSearch, creation] = useCreateSavedSearchMutation();
  const [deleteSavedSearch, deletion] = useDeleteSavedSearchMutation();

  async function saveSearch(queryText) {
    const successMessage = t('search.saved.added', { query: queryText });
    const { error } = await runMutation(createSavedSearch(queryText), successMessage);
    if (!error) {
      await requestPermission();
    }
  }

  function removeSearch({ id }) {
    return runMutation(deleteSavedSearch(id), t('search.saved.removed'));
  }

  return {
    query,
    savedSearches: getListItems(query.currentData),
    isUpdating: creation.isLoading || deletion.isLoading,
    saveSearch: guardAction(saveSearch),
    removeSearch,
  };
}
