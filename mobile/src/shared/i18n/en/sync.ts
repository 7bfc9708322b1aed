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
  enable: "Turn on sync",
  keepOff: "Keep sync off",
  offer: {
    title: "Your log is only on this phone",
    message: "A private cloud copy brings it to your next one. Photos are never uploaded.",
  },
  goalConflict: {
    choose: "Choose a goal",
    postpone: "Choose later",
    cloudGoal: "Your cloud copy’s goal",
    keep: "Keep this goal",
  },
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
    stateLost: {
      title: "Sync has stopped",
      message: "Its settings couldn’t be read. Your log and your unsent changes are safe on this phone.",
    },
    goalConflict: {
      title: "You have two goals",
      message: "This phone and your cloud copy were set up separately. Nothing is replaced until you choose.",
    },
    updateRequired: {
      title: "Some entries need an update",
      message: "They’re safe in your cloud copy, but this version can’t read them. Update the app to see them.",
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
  scope: {
    section: "What syncs",
    logTitle: "Your log",
    logDetail: "Profile, goals, targets, weigh-ins, meals and your own foods. No other user can read them.",
    photosTitle: "Never your photos",
    photosDetail: "Steadyplate never uploads your progress photos. Your phone’s own backup may include them.",
  },
  mergeHint:
    "If you already have a cloud copy, it’s merged with this phone’s log. If their goals differ, you choose one. For a day with a weigh-in in both, the cloud’s is kept.",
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
    restored: "Your log is back, and sync is on. Photos and reminders don’t sync.",
    partlyRestored: "Only part of your log could be restored. Your cloud copy is unchanged. Check for an app update.",
    deleted: "Cloud copy deleted.",
    deletedRemotely: "Sync is off: the cloud copy was deleted from another phone.",
    failed: "Cloud sync didn’t finish. Your changes are safe on this phone.",
  },
  restore: {
    checking: "Checking your account…",
    running: { title: "Welcome back", message: "Restoring your log from your cloud copy." },
    photosHint: "Progress photos and reminders aren’t included.",
    checkFailed: {
      title: "Can’t check for your log",
      message: "If you’ve used cloud sync before, get online and try again to restore your log.",
    },
    interrupted: {
      title: "Restore paused",
      message: "Check your connection. The restore will carry on where it stopped.",
    },
    noCopy: {
      title: "Your log is on your old phone",
      message: "Cloud sync was off, so anything you logged stayed there.",
      recheckedMessage: "There’s still no cloud copy. Check that sync on your old phone says “Up to date”.",
      syncTitle: "With cloud sync",
      syncDetail: "On your old phone, turn on Cloud sync in Settings. Then check again here.",
      backupTitle: "With a backup file",
      backupDetail: "Make one in Settings on your old phone and send it here. It can hold your photos too.",
    },
    copyIncomplete: {
      title: "Part of your log is missing",
      message:
        "Your other phone hasn’t finished uploading. Open Steadyplate there, online, until Cloud sync says “Up to date”.",
    },
    checkAgain: "Check again",
    restoreBackup: "Restore a backup",
    continueAsNew: "Set up as new",
    continueAsNewHint: "Any cloud copy stays as it is. Turn on cloud sync in Settings to bring it in later.",
    continuePartial: "Continue for now",
    continuePartialHint: "Some weigh-ins and meals will be missing until the rest of your log arrives.",
  },
} as const;
