import { useTranslation } from 'react-i18next';
import { ChatRow } from '../../components/chats';
import { Screen, ScreenList } from '../../components/common';
import { SkeletonRows, StateCard } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useUnreadChatCount } from '../../hooks/useUnreadChatCount';
import { getListItems } from '../../services/api/api';
import { useListChatsInfiniteQuery } from '../../services/api/chats';

export default function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const isPending = useMe().status === 'pending';
  const unreadCount = useUnreadChatCount();
  const chatsQuery = useListChatsInfiniteQuery();
  const chats = getListItems(chatsQuery.currentData);
  const emptyAction = isPending
    ? { label: t('common.needsVouch.showLink'), onPress: () => navigation.navigate('VouchWait') }
    : { label: t('chats.empty.browse'), onPress: () => navigation.navigate('Home') };

  return (
    <Screen
      leading={null}
      title={t('common.tabs.chats')}
      subtitle={unreadCount > 0 ? t('common.unreadCount', { count: unreadCount }) : null}
    >
      <ScreenList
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
