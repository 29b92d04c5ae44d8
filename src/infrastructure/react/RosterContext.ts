import { createContext, useContext } from 'react';
import type { User } from '../../domain/directory';
import type { Roster } from '../../domain/Roster';

export interface SignedIn {
  me: User;
  roster: Roster;
}

export const RosterContext = createContext<SignedIn | null>(null);

/** The signed-in user and everyone that their device knows, kept current by sync. */
export function useSignedIn(): SignedIn {
  const signedIn = useContext(RosterContext);
  if (!signedIn) {
    throw new Error('useSignedIn needs a signed-in user');
  }
  return signedIn;
}
