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

function createTabOptions(label, iconName, dotLabel) {
  return { tabButton: { label, icon: `${iconName}-outline`, selectedIcon: iconName, dotLabel } };
}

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
        options={createTabOptions(t('common.tabs.home'), 'cards')}
      />
      <Tabs.Screen
        name="Community"
        component={CommunityScreen}
        options={createTabOptions(t('common.tabs.community'), 'home-city')}
      />
      <Tabs.Screen
        name="Chats"
        component={ChatsScreen}
        options={createTabOptions(t('common.tabs.chats'), 'chat', unreadLabel)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), 'account-circle')}
      />
    </Tabs.Navigator>
  );
}
