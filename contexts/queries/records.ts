import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Database, Repositories } from '../../services/database/Database';
import type {
  ListOptions,
  Repository,
} from '../../services/database/Repository';
import {
  TABLE_NAMES,
  type Records,
  type TableName,
} from '../../services/database/tables';
import { runWithMediaCleanup } from '../../services/media';
import { useDatabase } from '../database';
import { useServices } from '../services';
import { showWriteErrorToast } from '../toast';

const PAGE_SIZE = 50;

function useRepository<Name extends TableName>(
  tableName: Name,
): Repository<Records[Name]> {
  const repositories: Repositories = useDatabase();
  return repositories[tableName];
}

/** The query runs again after each mutation of the table that `queryKey` starts with. */
export function useDatabaseQuery<Result>(
  queryKey: [TableName, ...unknown[]],
  runQuery: (database: Database) => Promise<Result>,
) {
  const database = useDatabase();
  return useQuery({ queryKey, queryFn: () => runQuery(database) });
}

/** Invalidates the queries of `changedTables` afterwards, and shows a toast on failure. */
export function useDatabaseMutation<Input, Result>(
  changedTables: TableName[],
  runMutation: (database: Database, input: Input) => Promise<Result>,
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation<Result, Error, Input>({
    mutationFn: input => runMutation(database, input),
    onError: showWriteErrorToast,
    onSettled: () =>
      Promise.all(
        changedTables.map(tableName =>
          queryClient.invalidateQueries({ queryKey: [tableName] }),
        ),
      ),
  });
}

/** The data is null if `id` is undefined or matches no record. */
export function useRecord<Name extends TableName>(
  tableName: Name,
  id: string | undefined,
) {
  const repository = useRepository(tableName);
  return useDatabaseQuery([tableName, 'record', id], async () =>
    id === undefined ? null : repository.get(id),
  );
}

export function useRecords<Name extends TableName>(
  tableName: Name,
  options?: ListOptions<Records[Name]>,
) {
  const repository = useRepository(tableName);
  return useDatabaseQuery([tableName, 'list', options], () =>
    repository.list(options),
  );
}

/** Loads one page at a time. The data is the concatenation of the loaded pages. */
export function usePagedQuery<Item>(
  queryKey: [TableName, ...unknown[]],
  loadPage: (
    database: Database,
    page: { limit: number; offset: number },
  ) => Promise<Item[]>,
  { keepsPreviousData = false } = {},
) {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      loadPage(database, { limit: PAGE_SIZE, offset: pageParam }),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
  });
}

export function useRecordPages<Name extends TableName>(
  tableName: Name,
  where?: Partial<Records[Name]>,
) {
  const repository = useRepository(tableName);
  return usePagedQuery([tableName, 'pages', where], (_database, page) =>
    repository.list({ where, ...page }),
  );
}

export function useSaveRecord<Name extends TableName>(tableName: Name) {
  const repository = useRepository(tableName);
  return useDatabaseMutation([tableName], (_database, record: Records[Name]) =>
    repository.save(record),
  );
}

/** Also deletes the media files of the removed rows. A delete can cascade to any table. */
export function useRemoveRecord(tableName: TableName) {
  const { files } = useServices();
  return useDatabaseMutation(TABLE_NAMES, (database, id: string) =>
    runWithMediaCleanup(database, files, transaction =>
      transaction[tableName].remove(id),
    ),
  );
}
