import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { LoadMoreButton, loadNextPage } from '../common';
import { IconButton } from '../ui';
import MessageActionSheet from './MessageActionSheet';
import ThreadIntro from './ThreadIntro';
import ThreadRow from './ThreadRow';

const NEWEST_MESSAGE_MAX_OFFSET = 120;
const ROWS_PER_SCREEN = 15;

/** The list is inverted: offset 0 is the newest message, so it stays above the keyboard. */
export default function MessageList({ rows, query, otherProfile, onRequest }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const newestUnsentId = rows[0]?.message.queueItem?.id;

  useEffect(() => {
    if (newestUnsentId) {
      listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    }
  }, [newestUnsentId, isMotionReduced]);

  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('chats.messages')}
        data={rows}
        initialNumToRender={ROWS_PER_SCREEN}
        renderItem={({ item: { key, ...row } }) => (
          <ThreadRow
            {...row}
            otherProfile={otherProfile}
            onRequest={onRequest}
            onSelect={setSelectedMessage}
          />
        )}
        ListFooterComponent={
          query.hasNextPage ? (
            <LoadMoreButton query={query} label={t('chats.showEarlier')} isCompact />
          ) : (
            <ThreadIntro otherProfile={otherProfile} isEmpty={rows.length === 0} />
          )
        }
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) =>
          setIsAtNewest(nativeEvent.contentOffset.y <= NEWEST_MESSAGE_MAX_OFFSET)
        }
        // A new message moves the list only while the newest one is in view.
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: NEWEST_MESSAGE_MAX_OFFSET,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {!isAtNewest && (
        <IconButton
          variant="surface"
          icon="chevron-double-down"
          label={t('chats.showNewest')}
          onPress={() => listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
          style={styles.showNewest}
        />
      )}
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          otherProfile={otherProfile}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  frame: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  showNewest: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
