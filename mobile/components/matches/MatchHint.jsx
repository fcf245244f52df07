import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMatches } from '../../hooks/search/useMatches';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Notice } from '../ui';

// The hint takes the look of the listings that it leads to, which have the opposite kind.
const NOTICE_BY_KIND = {
  give: { icon: 'hand-wave-outline', tone: 'accent' },
  ask: { icon: 'gift-outline', tone: 'primary' },
};

/** Tells a member who is typing a title that neighbors already ask for it, or already give it. */
export default function MatchHint({ kind, title: typedTitle }) {
  const navigation = useNavigation();
  const title = useDebouncedValue(typedTitle);
  const { matches, summary } = useMatches({ kind, title });

  if (matches.length === 0) {
    return null;
  }
  return (
    <View aria-live="polite">
      <Notice
        {...NOTICE_BY_KIND[kind]}
        title={summary}
        onPress={() => navigation.navigate('Matches', { kind, title })}
      />
    </View>
  );
}
