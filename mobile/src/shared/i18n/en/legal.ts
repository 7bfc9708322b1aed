export const legal = {
  advisories: {
    medical: {
      title: "A tracker, not medical advice",
      detail:
        "Targets are estimates, from a standard formula or your own log. Ask a doctor first if you’re pregnant, breastfeeding or have a medical condition.",
    },
    eating: {
      title: "Take care of yourself",
      detail:
        "If you have a history of disordered eating, counting calories and weighing in can do harm. Please talk to a professional before you use this app.",
    },
    tracking: {
      title: "No ads, no tracking",
      detail: "Your log stays on your phone unless you choose to sync or share it.",
    },
  },
  privacy: {
    title: "Privacy",
    sections: [
      {
        heading: "No ads or tracking",
        body: "Steadyplate shows no ads, has no analytics and sells nothing about you.",
      },
      {
        heading: "On your phone",
        body: "Your profile, goals, weigh-ins, food log and reminders are stored on this phone, separately for each account. They reach our server only if you turn on cloud sync, and then no other user can read them.",
      },
      {
        heading: "Progress photos",
        body: "They stay inside the app unless you share them. Steadyplate never uploads them or adds them to your camera roll, and it removes their location and other metadata. Your phone’s own backup may include them, and so may a backup file that you create.",
      },
      {
        heading: "Meal scans",
        body: "Once you allow it, a meal photo, description or note is sent to our server and its AI model for the estimate, and isn’t kept there. The photo is deleted from your phone once you save or discard the meal.",
      },
      {
        heading: "Food search",
        body: "Everyday foods are searched on your phone. A barcode or a packaged food search sends only that code or those words to Open Food Facts, which also sees your IP address, as any website does.",
      },
      {
        heading: "Partners",
        body: "Partners see the name you choose, your time zone, the days you checked in and your weekly score. They see your latest weight only while you share it with them. Check-ins and scores are deleted from our server after 14 days. A reported name is kept for 90 days, with who reported it.",
      },
      {
        heading: "Health data",
        body: "If you turn it on, Steadyplate reads and writes body weight in Apple Health or Health Connect, and nothing else. A weight read from there becomes one of your weigh-ins.",
      },
      {
        heading: "Your account",
        body: "Our server, which runs on Google Firebase, holds your email address, your subscription status and how many scans you used today. A crash report holds only the kind of error, where in the code it happened and version numbers. To limit abuse, we briefly keep a scrambled form of your IP address.",
      },
      {
        heading: "Deleting your data",
        body: "Settings has Delete account, which erases your data from our server and from your phones. We keep only a scrambled form of your account’s id, as proof of the deletion. You can export your weigh-ins and food log first.",
      },
    ],
  },
  terms: {
    title: "Terms",
    sections: [
      {
        heading: "What Steadyplate is",
        body: "Steadyplate is a tracker for adults. It isn’t medical advice, and it doesn’t diagnose or treat any condition.",
      },
      {
        heading: "Estimates",
        body: "Targets are estimates, from a standard formula or your own log. Meal estimates and food data can be wrong, so check anything that matters to your health, and never rely on them for allergies or to dose medicine.",
      },
      {
        heading: "Subscription",
        body: "The App Store or Google Play charges you when the free week ends, and again each period until you cancel there at least a day before renewal. Deleting your account or the app doesn’t cancel it. Refunds follow the store’s rules.",
      },
      {
        heading: "Your data",
        body: "What you log is yours. It stays readable, and you can export it, with or without a subscription.",
      },
      {
        heading: "Partners",
        body: "Share a join code only with people you trust, and be kind. A group’s owner can remove a member, and any member can report an offensive name, which we may remove.",
      },
    ],
  },
  scanConsent: {
    title: "Send meals for an estimate?",
    message:
      "Your meal photo, description and note go to our server and its AI model, only to estimate the meal. They aren’t kept there. Food search works without this.",
    confirm: "Allow",
    cancel: "Not now",
  },
  operator: { title: "Who runs Steadyplate", noMailApp: "No email app could be opened. Write to {{address}}." },
  credits: {
    title: "Food data",
    usda: {
      title: "USDA National Nutrient Database",
      detail: "Everyday foods, from Standard Reference release 28. Public domain.",
    },
    openFoodFacts: {
      title: "Open Food Facts",
      detail: "Packaged foods, © its contributors, under the Open Database License (ODbL).",
    },
  },
} as const;
