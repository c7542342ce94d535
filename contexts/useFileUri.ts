import { useQuery } from '@tanstack/react-query';
import type { FilePath } from '../services/FileStore';
import { useServices } from './services';

/** The data is a URI for images and audio, or null if the file is missing. */
export function useFileUri(path: FilePath) {
  const { files } = useServices();
  return useQuery({
    queryKey: ['fileUri', path],
    queryFn: () => files.getUri(path),
  });
}
