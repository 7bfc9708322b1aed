export { subscribeToDateChange, subscribeToForeground, useClockValue, useCurrentDate } from "./clockSubscription";
export { CloudFunctionError, ConnectionError } from "./errors";
export type { Services } from "./services";
export { subscribeToReachability } from "./subscribeToReachability";
export { ServicesContext, useCurrentUser, useIsOnline, useServices } from "./servicesContext";
export { waitForReply } from "./waitForReply";
export { useRequestId } from "./useRequestId";
