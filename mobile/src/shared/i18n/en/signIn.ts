export const signIn = {
  tagline: "Know what you eat.\nSee where you’re heading.",
  benefits: {
    meals: "Log a meal from a photo",
    trend: "Follow your weight trend",
    photos: "Keep your photos private",
  },
  withApple: "Continue with Apple",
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
    resendCountdown: "Send a new code in {{seconds}}\u00a0s",
  },
  reauthentication: {
    title: "Confirm it’s you",
    appleMessage: "Sign in with Apple once more, and we’ll delete your account.",
    emailMessage: "We’ll send a code to {{email}}. Enter it to delete your account.",
    submit: "Confirm and delete",
  },
  errors: {
    appleAccountMismatch: "That Apple Account isn’t the one you use with Steadyplate. Please try again.",
    invalidEmail: "Enter an address like name@example.com.",
    connection: "We couldn’t reach Steadyplate. Check your connection and try again.",
    dailyLimitReached: "That’s too many codes for one day. Please try again tomorrow.",
    tooManyRequests_one: "We’ve just sent a code. You can ask for another in a minute.",
    tooManyRequests_other:
      "Too many codes were requested from this network. Try again in {{count}} minutes, or on another connection.",
    recipientRejected: "That address doesn’t accept email. Check it and try again.",
    deliveryFailed: "We can’t send email right now. The problem is on our side, so please try again shortly.",
    appleSignInRequired:
      "This address belongs to an account that signs in with Apple. Go back and continue with Apple.",
    tooManyAttempts: "Too many wrong codes. Wait 10 minutes, then ask for a new one.",
    codeExpired: "That code has expired. Ask for a new one.",
    wrongCode_one: "That code isn’t right. You have {{count}} try left.",
    wrongCode_other: "That code isn’t right. You have {{count}} tries left.",
  },
} as const;
