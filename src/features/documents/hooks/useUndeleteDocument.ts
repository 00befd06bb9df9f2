import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction } from '../../../shared/ui';
import { useDocumentAllowance } from '../../subscription';
import { undeleteDocument } from '../application/undeleteDocument';

export function useUndeleteDocument(): (item: DocumentListItem) => Promise<void> {
  const dependencies = useDependencies();
  const requestAllowance = useDocumentAllowance();
  const runAction = useAction();
  return async item => {
    if (await requestAllowance()) {
      await runAction(
        () => undeleteDocument(dependencies, item.id),
        `${item.number} is back in Documents`,
      );
    }
  };
}
