import MatchesScreen from './MatchesScreen';

export const SEARCH_SCREENS = [{ name: 'Matches', component: MatchesScreen }];
