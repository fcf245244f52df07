import FormScrollView from './FormScrollView';
import ScreenContent from './ScreenContent';

/** The scrolling content of a Screen. With `onRefresh` it refreshes on pull. */
export default function ScreenScroll({ children, ...props }) {
  return (
    <FormScrollView {...props}>
      <ScreenContent>{children}</ScreenContent>
    </FormScrollView>
  );
}
