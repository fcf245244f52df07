import QueryState from './QueryState';
import Screen from './Screen';
import ScreenScroll from './ScreenScroll';

/** Renders `children(data)`, a whole screen. Until then it is a Screen with the state of `query`. */
export default function QueryScreen({ query, title, leading, gone, skeleton, children }) {
  if (query.currentData && query.error?.status !== 404) {
    return children(query.currentData);
  }
  return (
    <Screen title={title} leading={leading}>
      <ScreenScroll>
        <QueryState query={query} gone={gone} skeleton={skeleton} />
      </ScreenScroll>
    </Screen>
  );
}
