import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRow } from '../../components/chats';
import { Screen, ScreenList } from '../../components/common';
import { SkeletonRows, StateCard } from '../../components/ui';
import { useUnreadChatCount } from '../../hooks/chats/useUnreadChatCount';
import { useMe } from '../../hooks/useMe';
import { getListItems } from '../../services/api/api';
import { useListChatsInfiniteQuery } from '../../services/api/chats';

export default function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const isPending = useMe().status === 'pending';
  const unreadCount = useUnreadChatCount();
  const chatsQuery = useListChatsInfiniteQuery();
  const chats = getListItems(chatsQuery.currentData);
  useScrollToTop(listRef);

  const emptyAction = isPending
    ? { label: t('common.needsVouch.showLink'), onPress: () => navigation.navigate('VouchWait') }
    : { label: t('common.browseNearby'), onPress: () => navigation.navigate('Home') };

  return (
    <Screen
      leading={null}
      title={t('common.tabs.chats')}
      subtitle={unreadCount > 0 ? t('common.unreadCount', { count: unreadCount }) : null}
    >
      <ScreenList
        ref={listRef}
        query={chatsQuery}
        items={chats}
        renderItem={({ item, index }) => (
          <ChatRow chat={item} isFirst={index === 0} isLast={index === chats.length - 1} />
        )}
        ItemSeparatorComponent={null}
        skeleton={<SkeletonRows hasAvatars count={5} />}
        empty={
          <StateCard
            illustration="speechBalloon"
            title={t('chats.empty.title')}
            message={isPending ? t('common.needsVouch.message') : null}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
