import type { TextInputProps } from 'react-native';

/** For codes and references, which a keyboard must neither correct nor remember. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;
