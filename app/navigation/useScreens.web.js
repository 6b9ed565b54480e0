import { useQuery } from '@tanstack/react-query';

/** A browser downloads the screens beyond sign-in and Home as one chunk, when `isEnabled`. */
export function useScreens(isEnabled = true) {
  const { data, isError, refetch } = useQuery({
    queryKey: ['screens'],
    queryFn: async () => ({ screens: await import('../screens') }),
    enabled: isEnabled,
    gcTime: Infinity,
  });
  if (data) return { screens: data.screens, status: 'ready' };
  return { status: isError ? 'error' : 'loading', retry: () => refetch() };
}
