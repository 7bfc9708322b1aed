import { describeSubscription, getSubscriptionPhase } from "../model/describeSubscription";

const CURRENT_TIME_MS = new Date("2027-01-07T12:30").getTime();
const EXPIRY_TIMES = { future: new Date("2027-01-14T12:30").getTime(), past: CURRENT_TIME_MS - 1 };

test.each([
  ["trial", "automatic", "future", "Yearly plan", "Free until 14 Jan 2027"],
  ["trial", "cancelled", "future", "Yearly plan", "Ends on 14 Jan 2027"],
  ["active", "automatic", "future", "Yearly plan", "Renews on 14 Jan 2027"],
  ["active", "paymentFailed", "future", "Yearly plan", "Payment failed. Update it by 14 Jan 2027"],
  ["active", "automatic", "past", "Yearly plan", "Waiting to confirm your renewal"],
  ["active", "cancelled", "past", "Free plan", "Your subscription has ended"],
  ["expired", "paymentFailed", "past", "Yearly plan", "On hold until your payment goes through"],
  ["expired", "automatic", "past", "Yearly plan", "Paused"],
  ["expired", "cancelled", "future", "Free plan", "Your subscription has ended"],
  ["none", undefined, "past", "Free plan", "One check-in a week"],
])("status %s with renewal %s and a %s expiry reads “%s: %s”", (status, renewal, expiry, title, detail) => {
  const subscription = { status, renewal, plan: "year", expiresAt: EXPIRY_TIMES[expiry] };
  const phase = getSubscriptionPhase(subscription, CURRENT_TIME_MS);
  expect(describeSubscription(subscription, phase)).toMatchObject({ title, detail });
});
