import { createAction, createReducer } from '@reduxjs/toolkit';
import type { Profile, SignIn } from '@yardline/domain/account';
import type { Session } from './http';

export const signedIn = createAction<SignIn>('auth/signedIn');
export const signedOut = createAction<{ expired: boolean }>('auth/signedOut');
export const profileLoaded = createAction<Profile>('auth/profileLoaded');
/** Another tab of the same browser has refreshed the tokens. */
export const sessionAdopted = createAction<Session>('auth/sessionAdopted');

interface SessionState {
  session: Session | null;
  /** The last session was ended by the server, not by its user. */
  expired: boolean;
}

export const authReducer = createReducer<SessionState>({ session: null, expired: false }, (on) =>
  on
    .addCase(signedIn, (_, { payload: { access_token, refresh_token, user } }) => ({
      session: { access_token, refresh_token, user_id: user.id },
      expired: false,
    }))
    .addCase(sessionAdopted, (_, { payload }) => ({ session: payload, expired: false }))
    .addCase(signedOut, (_, { payload }) => ({ session: null, expired: payload.expired })),
);

/** Stored apart from the tokens, because a profile can exceed the keychain's limit of 2 KB. */
export const accountReducer = createReducer<{ profile: Profile | null }>({ profile: null }, (on) =>
  on
    .addCase(signedIn, (_, { payload }) => ({ profile: payload.user }))
    .addCase(profileLoaded, (state, { payload }) =>
      state.profile?.id === payload.id ? { profile: payload } : state,
    )
    .addCase(signedOut, () => ({ profile: null })),
);
