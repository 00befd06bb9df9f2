export const OFFLINE_MESSAGE = "You're offline; try again when connected.";

/** An expected failure: `message` is for developers, and `userMessage` for the painter. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}

export class UnreadableRecordError extends UserFacingError {
  constructor(collection: string, id: string) {
    super(
      `expected a readable record in collection "${collection}" with id "${id}"`,
      "This couldn't be read from your phone. If it's in your backup, Restore brings it back.",
    );
  }
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
