import type { TextFieldProps } from '@/components/molecules';

export const EMAIL_FIELD_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  label: 'Email',
  placeholder: 'name@company.com',
} satisfies TextFieldProps;
