import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// The app talks to a real server, whose responses and events arrive outside act(). This flag tells
// React not to expect act() around every update. Testing Library sets it during its own calls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
