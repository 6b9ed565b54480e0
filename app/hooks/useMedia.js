import { useQuery } from '@tanstack/react-query';
import { DomainError } from '@batchslate/functions/domain/errors';
import { isMediaStoreConnected, resolveMediaUrl } from '../services/media';

/** Resolves a MediaStore key or a link to `{ url }` or `{ error }`; neither while it loads. */
export function useMediaUrl(source) {
  const { data, error } = useQuery({
    queryKey: ['mediaUrl', source],
    queryFn: () => resolveMediaUrl(source),
  });
  if (!error) return { url: data };
  return { error: error instanceof DomainError ? error.message : 'This file could not be loaded' };
}

export function useHasMediaStore() {
  return isMediaStoreConnected();
}
