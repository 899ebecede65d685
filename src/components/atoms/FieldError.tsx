import { Text } from './Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text aria-live="polite" color="error" role="alert" variant="caption">
      {message}
    </Text>
  );
}
