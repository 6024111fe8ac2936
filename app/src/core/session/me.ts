import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { queryFor } from '../queries';
import { accountAtom } from './session';

/** The signed-in person's profile, while it loads or fails too. */
export function useMeQuery() {
  const isSignedIn = useAtomValue(accountAtom) !== null;
  return { isSignedIn, query: useQuery({ ...queryFor('getMe', {}), enabled: isSignedIn, staleTime: 1000 }) };
}

/** The signed-in person. Undefined for a moment as they sign out. */
export const useMe = () => useMeQuery().query.data;

export const useTeam = () => useQuery({ ...queryFor('getTeam', {}), staleTime: 60_000 }).data;
