import { describeRequestError } from '@/services/api/apiErrors';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export function describeCodeRequestError(error: unknown): string {
  return describeRequestError(error, {
    400: INVALID_EMAIL_MESSAGE,
    429: "You've asked for too many codes. Try again in an hour.",
    503: "We couldn't send the email just now. Try again in a moment.",
  });
}

export function describeCodeError(error: unknown): string {
  return describeRequestError(error, {
    401: "That code isn't right, or it has expired. Check it, or send a new one.",
  });
}
