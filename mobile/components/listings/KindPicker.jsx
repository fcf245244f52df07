import { LISTING_KINDS } from '@stoopside/domain/schemas/listings';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Grid, Icon, Illustration, Text } from '../ui';

const ILLUSTRATION_BY_KIND = { give: 'gift', ask: 'wave' };

export default function KindPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Column role="radiogroup" aria-label={t('listings.compose.kind')}>
      <Grid>
        {LISTING_KINDS.map((kind) => (
          <Card
            key={kind}
            role="radio"
            aria-label={t(`common.kinds.${kind}`)}
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
            style={[styles.option, kind === value && styles.selected]}
          >
            <Illustration name={ILLUSTRATION_BY_KIND[kind]} size={40} />
            <Column fills>
              <Text variant="rowTitle">{t(`common.kinds.${kind}`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`listings.compose.kindDetails.${kind}`)}
              </Text>
            </Column>
            {kind === value && (
              <Icon name="check-circle" size={18} color="primary" style={styles.check} />
            )}
          </Card>
        ))}
      </Grid>
    </Column>
  );
}

const createStyles = ({ colors, spacing }) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  check: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
