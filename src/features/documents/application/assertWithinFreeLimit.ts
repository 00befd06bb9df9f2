import { UserFacingError } from '../../../shared/domain/errors';
import { FREE_DOCUMENT_LIMIT } from '../../../shared/domain/freeLimit';
import { isFreeLimitReached } from '../../../shared/infrastructure/store/entitlementState';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';

export async function assertWithinFreeLimit(store: RecordStore): Promise<void> {
  if (await isFreeLimitReached(store)) {
    throw new UserFacingError(
      `assertWithinFreeLimit: live document count reached ${FREE_DOCUMENT_LIMIT} and isPro is false`,
      `You've used your ${FREE_DOCUMENT_LIMIT} free documents. Upgrade to Pro to add more.`,
    );
  }
}
