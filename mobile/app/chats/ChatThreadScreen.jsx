import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ListingPickerSheet,
  MessageList,
  ThreadFooter,
  ThreadMenu,
  ThreadSkeleton,
  ThreadTitle,
} from '../../components/chats';
import { OfflineBanner, QueryState, Screen, ScreenScroll } from '../../components/common';
import { RequestSheet } from '../../components/requests';
import { useChatThread } from '../../hooks/chats/useChatThread';
import { useStyles } from '../../hooks/useStyles';
import { getChatResourceKey } from '../../store/queuedMessages';

export default function ChatThreadScreen({ route }) {
  const { chatId, listingId, draftKey } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { chat, chatQuery, messagesQuery, rows } = useChatThread(chatId);
  // The props of RequestSheet. Without a listingId, the member picks a listing first.
  const [newRequest, setNewRequest] = useState(null);
  const handleCloseSheet = () => setNewRequest(null);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Screen
        title={t('chats.threadTitle')}
        titleContent={chat && <ThreadTitle chat={chat} />}
        actions={
          chat &&
          !chat.isOtherProfileDeleted && (
            <ThreadMenu otherProfile={chat.otherProfile} onRequest={() => setNewRequest({})} />
          )
        }
      >
        <OfflineBanner style={styles.banner} />
        {chat && messagesQuery.currentData ? (
          <MessageList
            rows={rows}
            query={messagesQuery}
            otherProfile={chat.otherProfile}
            onRequest={setNewRequest}
          />
        ) : (
          <ScreenScroll>
            <QueryState
              query={chat ? messagesQuery : chatQuery}
              skeleton={<ThreadSkeleton />}
              gone={{ illustration: 'speechBalloon', title: t('chats.gone'), message: null }}
            />
          </ScreenScroll>
        )}
        {chat && (
          <ThreadFooter
            chat={chat}
            listingId={listingId}
            draftKey={draftKey ?? getChatResourceKey(chatId)}
            onRequest={setNewRequest}
          />
        )}
      </Screen>
      {newRequest?.listingId ? <RequestSheet {...newRequest} onClose={handleCloseSheet} /> : null}
      {chat && newRequest && !newRequest.listingId && (
        <ListingPickerSheet
          profile={chat.otherProfile}
          onPick={(pickedId) => setNewRequest({ listingId: pickedId })}
          onClose={handleCloseSheet}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: spacing.xs },
});
