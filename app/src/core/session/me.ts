import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { queryFor } from '../queries';
import { accountAtom } from './session';

/** The signed-in person's profile, while it loads or fails too. */
export function useMeQuery({ refetchOnMount = true } = {}) {
  const isSignedIn = useAtomValue(accountAtom) !== null;
  const query = useQuery({ ...queryFor('getMe', {}), enabled: isSignedIn, staleTime: 1000, refetchOnMount });
  return { isSignedIn, query };
}

/** The signed-in person, without a request, so that rows can ask too. Undefined for a moment as they sign out. */
export const useMe = () => useMeQuery({ refetchOnMount: false }).query.data;

export const useTeam = () => useQuery({ ...queryFor('getTeam', {}), staleTime: 60_000 }).data;
