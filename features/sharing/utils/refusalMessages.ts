import { OFFER_ENDED_MESSAGE } from '@/services/sharing/projectSharing';

/** By the status of a request that publishes, unpublishes or offers a project. */
export const PROJECT_REFUSALS = {
  404: 'This project was deleted or handed over.',
  429: "You've sent a lot of offers. Try again in an hour.",
};

/** By the status of a request that accepts, declines or cancels an offer. */
export const OFFER_REFUSALS = {
  404: OFFER_ENDED_MESSAGE,
  413: "This project's photos don't fit in your storage. Free some space and try again.",
};
