import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { useAction } from '../../../shared/ui';
import { createRecordKey } from '../domain/recordKeys';
import { DISMISSED_UNREADABLE_STATE } from '../infrastructure/backupState';

/** `unreadableCount` leaves out the records whose notice was dismissed. */
export function useUnreadableRecords(): { unreadableCount: number; dismissNotice: () => void } {
  const { store } = useDependencies();
  const runAction = useAction();
  const { data: dismissedKeys } = useLocalState(DISMISSED_UNREADABLE_STATE);
  const { data: keys = [] } = useQuery({
    queryKey: queryKeys.unreadableRecords(),
    queryFn: async () =>
      (await store.listUnreadableRecords()).map(({ collection, id }) =>
        createRecordKey(collection, id),
      ),
  });
  return {
    unreadableCount: dismissedKeys ? keys.filter(key => !dismissedKeys.includes(key)).length : 0,
    dismissNotice: () => runAction(() => store.setState(DISMISSED_UNREADABLE_STATE, keys)),
  };
}
