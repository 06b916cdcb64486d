import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ServerLink {
  online: boolean;
  /** How far the server's clock was ahead of the phone's when last seen. */
  clockOffsetMs: number;
  /** The server that the user named at sign-in. */
  chosenUrl: string | null;
  /** Where each organisation was last signed in to, which is where its unsent work belongs. */
  urlByOrg: Record<string, string | null>;
}

const initialState: ServerLink = { online: true, clockOffsetMs: 0, chosenUrl: null, urlByOrg: {} };

const slice = createSlice({
  name: 'serverLink',
  initialState,
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    clockOffsetSeen(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    serverChosen(state, { payload }: PayloadAction<string>) {
      state.chosenUrl = payload;
    },
    organisationReached(state, { payload }: PayloadAction<{ orgId: string; url: string | null }>) {
      state.urlByOrg[payload.orgId] = payload.url;
    },
  },
});

export const serverLinkReducer = slice.reducer;
export const { onlineChanged, clockOffsetSeen, serverChosen, organisationReached } = slice.actions;
