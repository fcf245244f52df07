import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorBoundary } from '../components/common';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { ThemeContext } from '../context/ThemeContext';
import { useAppLocale } from '../hooks/session/useAppLocale';
import { useAppStartup } from '../hooks/session/useAppStartup';
import { useIncomingLinks } from '../hooks/session/useIncomingLinks';
import { i18n } from '../localization/i18n';
import { DARK_THEME, LIGHT_THEME } from '../styles/theme';
import RootNavigator from './RootNavigator';

/** Applies the theme and the language, and mounts the screens once startup is done. */
export default function AppShell() {
  const { system } = useDeviceServices();
  const isReady = useAppStartup();
  const locale = useAppLocale();
  const systemScheme = useColorScheme();
  const themePreference = useSelector((state) => state.preferences.theme);
  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;
  // Outside ErrorBoundary, so that recovery does not reopen a link whose screen failed.
  useIncomingLinks(isReady);

  useEffect(() => {
    i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    system.setColorScheme(themePreference);
  }, [system, themePreference]);

  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style="light" />
      <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
    </ThemeContext>
  );
}
