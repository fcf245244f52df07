import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '../../components/navigation';
import { useUnreadChatCount } from '../../hooks/chats/useUnreadChatCount';
import { useVouchPrompts } from '../../hooks/profiles/useVouchPrompts';
import ChatsScreen from './ChatsScreen';
import CommunityScreen from './CommunityScreen';
import HomeScreen from './HomeScreen';
import ProfileScreen from './ProfileScreen';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  const { t } = useTranslation();
  const unreadCount = useUnreadChatCount();
  const unreadLabel = unreadCount > 0 ? t('common.unreadCount', { count: unreadCount }) : null;
  useVouchPrompts();

  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{
          tabButton: { label: t('common.tabs.home'), icon: 'cards-outline', selectedIcon: 'cards' },
        }}
      />
      <Tabs.Screen
        name="Community"
        component={CommunityScreen}
        options={{
          tabButton: {
            label: t('common.tabs.community'),
            icon: 'home-city-outline',
            selectedIcon: 'home-city',
          },
        }}
      />
      <Tabs.Screen
        name="Chats"
        component={ChatsScreen}
        options={{
          tabButton: {
            label: t('common.tabs.chats'),
            icon: 'chat-outline',
            selectedIcon: 'chat',
            dotLabel: unreadLabel,
          },
        }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{
          tabButton: {
            label: t('common.tabs.profile'),
            icon: 'account-circle-outline',
            selectedIcon: 'account-circle',
          },
        }}
      />
    </Tabs.Navigator>
  );
}
