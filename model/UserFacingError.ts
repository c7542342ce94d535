/** An expected failure whose `message` is written for the player and shown unchanged. */
export class UserFacingError extends Error {}
