import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import type { Draft, PayloadAction } from '@reduxjs/toolkit';
import { compareServicesByName } from '../lib/searchServices';
import type { ServiceSummary } from '../lib/service';
import { launched, locked } from './sessionSlice';

interface ServicesState {
  status: 'loading' | 'ready' | 'failed';
  /** Ordered by name. */
  items: ServiceSummary[];
}

const initialState: ServicesState = { status: 'loading', items: [] };

/** Reads the plain array, because iterating a draft creates a proxy per service. */
function getOtherServices(
  state: Draft<ServicesState>,
  serviceId: string,
): ServiceSummary[] {
  return original(state).items.filter(({ id }) => id !== serviceId);
}

export const servicesSlice = createSlice({
  name: 'services',
  initialState,
  reducers: {
    servicesLoaded(state, { payload }: PayloadAction<ServiceSummary[]>) {
      state.status = 'ready';
      state.items = [...payload].sort(compareServicesByName);
    },
    servicesLoadFailed(state) {
      state.status = 'failed';
    },
    serviceSaved(state, { payload }: PayloadAction<ServiceSummary>) {
      const items = getOtherServices(state, payload.id);
      const index = items.findIndex(
        (service) => compareServicesByName(service, payload) > 0,
      );
      items.splice(index === -1 ? items.length : index, 0, payload);
      state.items = items;
    },
    serviceDeleted(state, { payload }: PayloadAction<string>) {
      state.items = getOtherServices(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(locked, launched), () => initialState);
  },
});

export const {
  servicesLoaded,
  servicesLoadFailed,
  serviceSaved,
  serviceDeleted,
} = servicesSlice.actions;
