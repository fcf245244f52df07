import { useNavigation } from '@react-navigation/native';
import { isFindLive } from '@stoopside/domain/finds';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { FindTile } from '../finds';
import BoardSection from './BoardSection';

export default function BoardFinds({ finds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const now = useNow();
  const liveFinds = finds.filter((find) => isFindLive(find, now));

  return (
    <BoardSection
      title={t('board.finds')}
      action={{ label: t('board.map'), onPress: () => navigation.setParams({ tab: 'finds' }) }}
    >
      {liveFinds.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.tiles}
        >
          {liveFinds.map((find) => (
            <View key={find.id} style={isLargeText ? styles.wideTile : styles.tile}>
              <FindTile find={find} />
            </View>
          ))}
        </ScrollView>
      )}
    </BoardSection>
  );
}

const createStyles = ({ spacing }) => ({
  // The strip runs to the screen's edges and leaves room for the tiles' shadows.
  strip: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  tile: { width: 160 },
  wideTile: { width: 240 },
});
