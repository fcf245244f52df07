import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { TINTS } from '../../styles/theme';
import { Card, Column, Grid, Photo, SectionHeader, Text } from '../ui';

const SUGGESTIONS = [
  { name: 'chairs', illustration: 'chair' },
  { name: 'repairs', illustration: 'tools' },
  { name: 'fridges', illustration: 'fridge' },
  { name: 'gardens', illustration: 'seedling' },
  { name: 'books', illustration: 'books' },
  { name: 'lessons', illustration: 'lightBulb' },
];

export default function SearchSuggestions({ onSearch }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Column gap="md">
      <SectionHeader title={t('search.suggestions.title')} />
      <Grid>
        {SUGGESTIONS.map(({ name, illustration }, index) => (
          <Card
            key={name}
            onPress={() => onSearch(t(`search.suggestions.${name}`))}
            style={styles.card}
          >
            <Photo
              illustration={illustration}
              style={[styles.photo, { backgroundColor: TINTS[index] }]}
            />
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
