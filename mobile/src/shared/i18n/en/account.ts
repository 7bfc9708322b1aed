export const account = {
  terms: "Terms",
  privacy: "Privacy",
  manageSubscription: "Manage subscription",
  signOut: {
    label: "Sign out",
    title: "Sign out?",
    message: "Your data stays on this phone, ready for when you sign in again. Other accounts can’t see it.",
    pendingSyncMessage:
      "Some changes aren’t in your cloud copy yet. Another phone won’t get them until you sign in here again.",
    pendingMessage:
      "Some changes haven’t reached your partners, and won’t until you sign in here again. That includes any weight sharing you just switched off. Your data stays on this phone.",
  },
  deletion: {
    label: "Delete account",
    title: "This can’t be undone",
    message: "To keep your weigh-ins and food log, export them from Settings first.",
    contentsLabel: "What gets deleted",
    account: "Your account",
    log: { title: "Everything you logged", detail: "Weigh-ins, meals and goals, here and in the cloud" },
    photos: { title: "Progress photos", detail: "Every photo kept in the app, on all your phones" },
    partners: { title: "What partners see", detail: "You leave every pair and group" },
    billing: "Deleting your account doesn’t cancel a subscription. Store billing continues until you cancel it there.",
    submit: "Delete my account",
    inProgress: "Deleting your account…",
    confirmation: { title: "Delete your account?", message: "Your account, log and photos will be gone for good." },
    done: "Your account was deleted",
    erased: "Your account was deleted. Its log and photos are now erased from this phone.",
    otherAccountErased: "A deleted account’s log and photos were erased from this phone.",
    filesRemain: "Your account was deleted, but some of its data is still on this phone. Delete the app to remove it.",
    appleUnavailable: "We couldn’t reach Apple to finish. Please try again in a moment.",
  },
} as const;
