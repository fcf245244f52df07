import { useTranslation } from 'react-i18next';
import { useRequestForm } from '../../hooks/requests/useRequestForm';
import { QueryState } from '../common';
import { BottomSheet } from '../modals';
import { SkeletonRows } from '../ui';
import RequestFields from './RequestFields';
import SubmitFooter from './SubmitFooter';

/** Open while it is mounted. After the request is sent it calls `onClose` and opens the thread. */
export default function RequestSheet({ listingId, offeredListingId, onClose }) {
  const { t } = useTranslation();
  const { listingQuery, control, submitRequest, isLoading, error } = useRequestForm({
    listingId,
    offeredListingId,
    onClose,
  });
  const hasForm = Boolean(listingQuery.currentData) && listingQuery.error?.status !== 404;

  return (
    <BottomSheet
      isOpen
      title={offeredListingId ? t('requests.sheet.swapTitle') : t('requests.sheet.title')}
      onClose={onClose}
      footer={
        hasForm && (
          <SubmitFooter
            label={t('requests.sheet.submit')}
            isLoading={isLoading}
            error={error}
            onPress={submitRequest}
          />
        )
      }
    >
      <QueryState
        query={listingQuery}
        skeleton={<SkeletonRows count={3} hasAvatars />}
        gone={{ action: { label: t('common.goBack'), onPress: onClose } }}
      >
        {(listing) => (
          <RequestFields control={control} listing={listing} isSwap={Boolean(offeredListingId)} />
        )}
      </QueryState>
    </BottomSheet>
  );
}
