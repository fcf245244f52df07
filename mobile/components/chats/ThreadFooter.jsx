import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useGetListingQuery } from '../../services/api/listings';
import { BottomBar } from '../common';
import { Button, Notice } from '../ui';
import AttachedListing from './AttachedListing';
import Attachment from './Attachment';
import MessageComposer from './MessageComposer';

/** The composer, or why there is none. `listingId` is the listing that the member just liked. */
export default function ThreadFooter({ chat, listingId, draftKey, onRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const name = useFormatters().formatFirstName(chat.otherProfile);
  const { currentData: listing } = useGetListingQuery(listingId ?? skipToken);
  const isDraftRefused = useSelector((state) => Boolean(state.drafts[draftKey]?.refusal));

  if (chat.isOtherProfileDeleted) {
    return (
      <BottomBar>
        <Notice icon="account-off-outline" tone="neutral" message={t('chats.accountDeleted')} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {listing && (
        <Attachment
          removeLabel={t('chats.composer.removeListing')}
          onRemove={() => navigation.setParams({ listingId: undefined })}
        >
          <AttachedListing listing={listing} />
        </Attachment>
      )}
      {chat.isReadOnly ? (
        <>
          <Notice
            icon="lock-outline"
            tone="neutral"
            title={t('chats.readOnly.title')}
            message={isLargeText ? null : t('chats.readOnly.message')}
          />
          <Button
            label={t('chats.request.action')}
            onPress={() => onRequest({ listingId: listing?.id })}
          />
        </>
      ) : (
        <MessageComposer
          // A refused message becomes the draft again, which the composer reads when it mounts.
          key={`${draftKey}:${isDraftRefused}`}
          placeholder={
            isLargeText ? t('chats.composer.label') : t('chats.composer.placeholder', { name })
          }
          chatId={chat.id}
          listingId={listingId}
          draftKey={draftKey}
          onSent={() => navigation.replaceParams({ chatId: chat.id })}
        />
      )}
    </BottomBar>
  );
}
