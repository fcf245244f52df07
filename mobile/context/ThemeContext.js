import { createContext, use } from 'react';
import { LIGHT_THEME } from '../styles/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export const useTheme = () => use(ThemeContext);
