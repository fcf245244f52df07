import { createSlice, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { NETWORK_ERROR_STATUS } from '../services/api/errors';
import { systemApi } from '../services/api/system';

// A socket mutation also fails while the socket is merely reconnecting, so only queries count.
const isRejectedQuery = (action) => isRejectedWithValue(action) && action.meta.arg.type === 'query';

/** With a weak signal the phone has a network and requests still fail, so both are tracked. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    setHasNetwork(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(isFulfilled, (state) => {
        state.isServerReachable = true;
      })
      .addMatcher(systemApi.endpoints.getHealth.matchFulfilled, (state) => {
        state.hasNetwork = true;
      })
      .addMatcher(isRejectedQuery, (state, { payload: error }) => {
        state.isServerReachable = error.status !== NETWORK_ERROR_STATUS;
      });
  },
  selectors: {
    selectIsOffline: ({ hasNetwork, isServerReachable }) => !hasNetwork || !isServerReachable,
  },
});

export const { setHasNetwork } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
