import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { getListItems } from '../../services/api/api';
import { useListListingRequestsInfiniteQuery } from '../../services/api/requests';
import { Button } from '../ui';
import RequestSheet from './RequestSheet';

/** The main action on another member's listing. It fills its Row. */
export default function RequestButton({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardAction = useVouchGuard();
  const me = useMe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currentData } = useListListingRequestsInfiniteQuery(
    { listingId: listing.id, state: 'open' },
    { skip: me.status !== 'active' },
  );
  const [openRequest] = getListItems(currentData);

  return (
    <>
      {openRequest ? (
        <Button
          fills
          label={t('requests.button.view')}
          onPress={() => navigation.navigate('ChatThread', { chatId: openRequest.chatId })}
        />
      ) : (
        <Button
          fills
          label={t(`requests.button.${listing.status}`)}
          isDisabled={listing.status === 'closed' || listing.status === 'hidden'}
          onPress={guardAction(() => setIsSheetOpen(true))}
        />
      )}
      {isSheetOpen && <RequestSheet listingId={listing.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
