export const storage = {
  /** By store name. A fault in a store without a label is not shown, because the app rebuilds that store. */
  storeLabels: {
    profile: "Profile",
    plans: "Goals",
    targets: "Targets",
    fiberTarget: "Fibre target",
    weighIns: "Weigh-ins",
    ownFoods: "Your own foods",
    recipeDrafts: "Unfinished recipes",
    savedMeals: "Your saved meals",
    foodEntries: "Logged foods",
    dayMarks: "Days marked complete or incomplete",
    answeredReviewWeek: "Last weekly review",
    dismissedMilestone: "Last milestone",
    progressPhotos: "Progress photos",
    reminders: "Reminder settings",
    healthSyncSetting: "Health sync setting",
    membershipEdits: "Unsent sharing changes",
  },
  fault: {
    period: "{{label}} ({{period}})",
    more: "{{names}} and {{count}} more",
    dismiss: "Dismiss this notice",
    unreadable: {
      title: "Some data couldn’t be read",
      message: "{{names}} may be incomplete. The rest of your log is safe.",
      gateMessage:
        "{{names}} couldn’t be read. The rest of your log is still here. Restore a backup, or answer the set-up questions again.",
    },
    restored: {
      title: "Restored from your cloud copy",
      message: "{{names}} couldn’t be read on this phone, so Steadyplate downloaded what you had synced.",
    },
    newer: {
      title: "Update Steadyplate",
      message: "{{names}} came from a newer version. Nothing was changed, and an update will show it all again.",
      gateMessage: "Your log was saved by a newer version. Nothing was changed: update the app to open it.",
    },
    setUpAgain: "Set up again",
  },
} as const;
