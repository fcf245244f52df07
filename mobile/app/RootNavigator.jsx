import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OverlayHost, ToastProvider } from '../components/modals';
import { ProfileContext } from '../context/ProfileContext';
import { useTheme } from '../context/ThemeContext';
import { useSession } from '../hooks/session/useSession';
import { useConnectionMonitor } from '../hooks/sync/useConnectionMonitor';
import { clearPendingPath } from '../store/linkSlice';
import { navigateToPath } from './linking';
import MemberSession from './MemberSession';
import { SCREENS_BY_PHASE } from './screensByPhase';

const Stack = createNativeStackNavigator();

function PhaseNavigator({ phase }) {
  const dispatch = useDispatch();
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const pendingPath = useSelector((state) => state.link.pendingPath);
  const [isReady, setIsReady] = useState(false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (isReady && phase === 'member' && pendingPath) {
      dispatch(clearPendingPath());
      navigateToPath(navigationRef, pendingPath);
    }
  }, [dispatch, navigationRef, isReady, phase, pendingPath]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {SCREENS_BY_PHASE[phase].map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        {phase === 'member' && <MemberSession />}
      </OverlayHost>
    </NavigationContainer>
  );
}

export default function RootNavigator() {
  const { phase, profile } = useSession();
  useConnectionMonitor();

  return (
    <ProfileContext value={profile}>
      <ToastProvider>
        {/* The key discards the previous phase's screens, sheets and dialogs. A toast stays. */}
        <PhaseNavigator key={phase} phase={phase} />
      </ToastProvider>
    </ProfileContext>
  );
}
