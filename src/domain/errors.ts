/** An error whose `message` is written for display. No other error's message is shown. */
export class UserFacingError extends Error {}
