import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Grid, Photo, SectionHeader, Text } from '../ui';

const SUGGESTIONS = [
  { name: 'chairs', illustration: 'chair', tintId: 'orange' },
  { name: 'repairs', illustration: 'tools', tintId: 'pink' },
  { name: 'fridges', illustration: 'fridge', tintId: 'blue' },
  { name: 'gardens', illustration: 'seedling', tintId: 'green' },
  { name: 'books', illustration: 'books', tintId: 'purple' },
  { name: 'lessons', illustration: 'lightBulb', tintId: 'yellow' },
];

export default function SearchSuggestions({ onSearch }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Column gap="md">
      <SectionHeader title={t('search.suggestions.title')} />
      <Grid>
        {SUGGESTIONS.map(({ name, ...photo }) => (
          <Card
            key={name}
            onPress={() => onSearch(t(`search.suggestions.${name}`))}
            style={styles.card}
          >
            <Photo {...photo} style={styles.photo} />
            <Column fills>
              <Text variant="rowTitle">{t(`search.suggestions.${name}`)}</Text>
            </Column>
          </Card>
        ))}
      </Grid>
    </Column>
  );
}

const createStyles = ({ radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  photo: { width: 56, height: 56, borderRadius: radii.input },
});
