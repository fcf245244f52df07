import { titleSchema } from '@stoopside/domain/schemas/common';
import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { useListMatchesInfiniteQuery } from '../../services/api/matches';

/** Returns the nearby `matches` for a listing of `kind` and `title`, and their `summary` text. */
export function useMatches({ kind, title }) {
  const { t } = useTranslation();
  const isValidTitle = titleSchema.safeParse(title).success;
  const query = useListMatchesInfiniteQuery({ kind, title: title.trim() }, { skip: !isValidTitle });
  // The previous title's matches stay until the next ones arrive, so the form does not jump.
  const data = query.isFetching ? query.data : query.currentData;
  const matches = getListItems(data).filter((listing) => listing.kind !== kind);
  const count = new Set(matches.map(({ ownerId }) => ownerId)).size;
  const summaryName = data?.pages.at(-1).nextCursor ? 'partialSummary' : 'summary';

  return { query, matches, summary: t(`matches.${kind}.${summaryName}`, { count }) };
}
