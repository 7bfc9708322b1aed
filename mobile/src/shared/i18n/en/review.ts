export const review = {
  title: "Your week",
  dates: "{{start}} to {{end}}",
  invitation: "Last week’s figures and your next step",
  prompt: {
    title: "Your week, {{dates}}",
    change: "Trend {{change}}",
    loggedDays_one: "1 full day",
    loggedDays_other: "{{count}} full days",
    weighIns_one: "1 weigh-in",
    weighIns_other: "{{count}} weigh-ins",
    open: "See your review",
    dismiss: "Dismiss this week’s review",
  },
  planned: "planned {{change}}",
  noChange: "Weigh in each week to see how your weight changed.",
  tiles: { eaten: "Eaten", logged: "Logged", lastWeek: "last week" },
  advice: {
    fastLoss: {
      title: "Eat a little more",
      message: "You’re losing over 1% of your weight a week. A gentler pace protects muscle and is easier to keep up.",
    },
    underFloor: {
      title: "Eat a little more",
      message: "Your log stayed under {{energy}} a day. If that’s all you ate, your body needs more.",
    },
    goalReached: { title: "You reached your goal", message: "Maintaining sets a target that holds this weight." },
    overTarget: {
      title: "Eating ran above your target",
      message: "You averaged {{energy}} a day over it. That happens. Getting closer to it is the next step.",
    },
    underTarget: {
      title: "Eating ran below your target",
      message: "You averaged {{energy}} a day under it. An extra snack would bring you closer.",
    },
    targetTooHigh: {
      title: "Your target was too high",
      message: "You kept to it, but for what you burn it was about {{energy}} a day too high.",
    },
    targetTooLow: {
      title: "Your target was too low",
      message: "You kept to it, but for what you burn it was about {{energy}} a day too low.",
    },
    overHighTarget: {
      title: "Two things slowed you down",
      message: "You averaged {{energy}} a day over your target, and the target itself was too high for what you burn.",
    },
    underLowTarget: {
      title: "Two things slowed you down",
      message: "You averaged {{energy}} a day under your target, and the target itself was too low for what you burn.",
    },
    atFloor: {
      title: "A slower pace fits you",
      message: "You kept to your target, and it’s as low as Steadyplate goes. There’s no need to eat less.",
    },
    onTarget: {
      title: "Last week’s eating fits your plan",
      message: "The gap to your plan line comes from earlier weeks or from water.",
    },
    unmeasured: {
      title: "You kept to your target",
      message: "The gap may be water, or the target may need a change. Measuring what you burn will tell.",
    },
    largeGap: {
      title: "Some way off your plan line",
      message: "That happens. A fresh start from today, or a gentler goal, gives you a line that you can follow.",
    },
    unknownIntake: {
      title: "A little off your plan line",
      message: "Weight moves unevenly, and water can hide progress for a week or two.",
    },
  },
  slowDown: "Choose a gentler pace",
  caution:
    "If you have a history of disordered eating, counting calories and weighing in can do harm. Please talk to a professional. Steadyplate is a tracker, not medical advice.",
  suggestion: {
    title: "Suggested target",
    current: "now {{amount}}",
    lose: "To lose {{rate}} a week",
    gain: "To gain {{rate}} a week",
    floor: "To stay at your minimum",
    step: "To change by at most {{energy}} a week",
    replacesManual: "This replaces the targets that you set yourself.",
    rateChanged: "This changes your plan’s pace from {{planRate}} to {{allowedRate}} a week.",
    accept: "Use {{energy}}",
    decline: "Keep my target",
    accepted: "Your target is {{energy}} from today",
  },
  target: {
    title: "Your target is {{energy}}",
    fits: "It fits what you burn, so there’s nothing to change.",
    recentlyChanged: "It has just changed. The next suggestion can come on {{date}}.",
  },
  restart: { title: "Start the plan line from today", arrival: "Planned arrival: {{arrival}}" },
} as const;
