import { QueryState, Screen, ScreenScroll } from '../common';
import { Column, Skeleton, SkeletonRows } from '../ui';

/** The whole screen while a listing is loading, failed to load or is gone. Other props go to Screen. */
export default function ListingFallback({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScreenScroll>
        <QueryState
          query={query}
          skeleton={
            <Column gap="md">
              <Skeleton height={220} radius="card" />
              <Skeleton width="40%" height={24} />
              <Skeleton width="85%" height={30} />
              <Skeleton />
              <Skeleton width="70%" />
              <SkeletonRows count={1} hasAvatars />
            </Column>
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
