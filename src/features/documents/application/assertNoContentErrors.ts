import { UserFacingError } from '../../../shared/domain/errors';
import type { ContentErrors } from '../domain/contentRules';

export function assertNoContentErrors(errors: ContentErrors): void {
  const [firstMessage] = Object.values(errors);
  if (firstMessage) {
    throw new UserFacingError(
      `assertNoContentErrors: invalid fields ${Object.keys(errors).join(', ')}`,
      firstMessage,
    );
  }
}
