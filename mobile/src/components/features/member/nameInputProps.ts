import type { TextInputProps } from 'react-native';

/** Autocorrect and autofill are off, because a member's name is often a nickname or not the device owner's. */
export const nameInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} as const satisfies TextInputProps;
