export const reset = {
  title: 'Forgot your password?',
  message: "It happens. We'll send you a code to choose a new one.",
  send: 'Send code',
  codeTitle: 'Check your inbox',
  codeMessage: 'If {{email}} has an account, a code is on its way.',
  code: 'Code from the e-mail',
  codeLength: 'The code has {{length}} digits.',
  wrongCode: "That code isn't right, or it has run out. Check it or send a new one.",
  newPassword: 'New password',
  submit: 'Save and sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way',
} as const;
