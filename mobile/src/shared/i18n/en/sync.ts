export const sync = {
  title: "Cloud sync",
  on: "On",
  off: "Off",
  toggle: "Sync this phone",
  lastSync: "Last sync",
  lastSyncTime: "{{day}}, {{time}}",
  lastSyncSummary: "Last sync: {{time}}",
  notYet: "Not yet",
  pending: "Pending changes",
  noPending: "None",
  pendingSummary_one: "{{formattedCount}} change pending",
  pendingSummary_other: "{{formattedCount}} changes pending",
  partnerPending: "Pending partner updates",
  partnerPendingDetail: "Sent when you’re online, with sync on or off",
  syncNow: "Sync now",
  progress: "{{done}} of {{total}} entries",
  progressLabel: "Progress",
  status: {
    off: {
      title: "Only on this phone",
      message: "Turn on sync to keep a private copy that you can restore on a new phone.",
    },
    paused: {
      title: "Sync is off",
      message: "Your cloud copy is kept, and catches up if you turn sync back on.",
    },
    deletedRemotely: {
      title: "Cloud copy deleted",
      message: "It was deleted from another phone, so sync is off. Everything on this phone is still here.",
    },
    running: { title: "Syncing…", message: "Checking for changes." },
    preparing: { title: "Preparing your log…", message: "You can keep using the app." },
    uploading: { title: "Uploading…", message: "You can keep using the app." },
    downloading: { title: "Downloading…", message: "You can keep using the app." },
    deleting: { title: "Deleting the cloud copy…", message: "Everything on this phone stays." },
    deletionPending: {
      title: "Deletion isn’t finished",
      message: "The cloud copy will be deleted as soon as Steadyplate can reach it.",
    },
    succeeded: { title: "Up to date", message: "Your log is in your private cloud copy." },
    offline: {
      title: "Waiting for a connection",
      message: "Changes are saved on this phone and will sync when you’re back online.",
    },
    failed: {
      title: "Sync didn’t finish",
      message: "Your changes are safe on this phone. Steadyplate will keep trying.",
    },
  },
  skipped:
    "Some entries can’t be read by this version of Steadyplate. They’re safe in your cloud copy. Update the app to see them.",
  scope: {
    section: "What syncs",
    logTitle: "Your log",
    logDetail: "Profile, goals, targets, weigh-ins, meals and your own foods. No other user can read them.",
    photosTitle: "Never your photos",
    photosDetail: "Steadyplate never uploads your progress photos. Your phone’s own backup may include them.",
  },
  mergeHint:
    "If you already have a cloud copy, it’s merged with this phone’s log. Where both have a profile, or a weigh-in for the same day, the cloud’s is kept.",
  downloadAgain: "Download everything again",
  downloadAgainHint: "Is something missing on this phone?",
  turnOff: {
    title: "Turn off sync?",
    message:
      "Everything on this phone stays. You can keep the cloud copy for later, or delete it for good, which also turns off sync on your other phones.",
    keep: "Turn off and keep copy",
    delete: "Turn off and delete copy",
  },
  deleteCopy: {
    action: "Delete cloud copy",
    title: "Delete the cloud copy?",
    message:
      "This can’t be undone. Your phones keep what they already have, but anything that’s only in the cloud is lost.",
  },
  toast: {
    restored: "Your log is back, and cloud sync is on.",
    partlyRestored: "Only part of your log could be restored. Your cloud copy is unchanged. Check for an app update.",
    deleted: "Cloud copy deleted.",
    deletedRemotely: "Sync is off: the cloud copy was deleted from another phone.",
    failed: "Cloud sync didn’t finish. Your changes are safe on this phone.",
  },
  restore: {
    checking: "Checking your account…",
    running: { title: "Welcome back", message: "Restoring your log from your cloud copy." },
    photosHint: "Progress photos aren’t included.",
    checkFailed: {
      title: "Can’t check for your log",
      message: "If you’ve used cloud sync before, get online and try again to restore your log.",
    },
    interrupted: {
      title: "Restore paused",
      message: "Check your connection. The restore will carry on where it stopped.",
    },
    continueAsNew: "Set up as new",
    continueAsNewHint: "Any cloud copy stays as it is. Turn on cloud sync in Settings to bring it in later.",
    continuePartial: "Continue for now",
    continuePartialHint: "Some weigh-ins and meals will be missing until you’re back online and the restore finishes.",
  },
} as const;
