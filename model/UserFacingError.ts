/** An expected failure whose `message` is written for the player and shown unchanged. */
export class UserFacingError extends Error {}

/** Returns the message of a UserFacingError, and `fallbackMessage` for any other error. */
export function getUserMessage(
  error: unknown,
  fallbackMessage: string,
): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
