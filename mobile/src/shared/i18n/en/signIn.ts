export const signIn = {
  tagline: "Know what you eat. See where you’re heading.",
  benefits: {
    meals: "Log a meal from a photo or a few words",
    trend: "See if your weight trend is on pace",
    photos: "Keep progress photos private on your phone",
  },
  withEmail: "Continue with email",
  email: {
    title: "What’s your email?",
    subtitle: "We’ll send you a code. There’s no password to remember.",
    label: "Email",
    submit: "Send code",
  },
  code: {
    title: "Check your email",
    subtitle: "Enter the {{length}}-digit code we sent to {{email}}.",
    label: "Code",
    submit: "Sign in",
    resend: "Send a new code",
    resendCountdown: "Send a new code in {{seconds}} s",
  },
  errors: {
    invalidEmail: "Enter an address like name@example.com.",
    connection: "We couldn’t reach Steadyplate. Check your connection and try again.",
    dailyLimitReached: "That’s too many codes for one day. Please try again tomorrow.",
    deliveryFailed: "We couldn’t send the email. Check the address and try again.",
    tooManyAttempts: "Too many wrong codes. Wait 10 minutes, then ask for a new one.",
    codeExpired: "That code has expired. Ask for a new one.",
    wrongCode_one: "That code isn’t right. You have {{count}} try left.",
    wrongCode_other: "That code isn’t right. You have {{count}} tries left.",
  },
} as const;
