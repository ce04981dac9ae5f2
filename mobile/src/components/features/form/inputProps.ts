import type { TextInputProps } from 'react-native';

const verbatimInputProps = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Keyboard and autofill settings. iOS pairs a saved password with the `username` content type. */
export const emailInputProps = {
  ...verbatimInputProps,
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} as const satisfies TextInputProps;

export const passwordInputProps = {
  ...verbatimInputProps,
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const satisfies TextInputProps;

export const newPasswordInputProps = {
  ...passwordInputProps,
  autoComplete: 'new-password',
} as const satisfies TextInputProps;
