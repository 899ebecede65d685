import { z } from 'zod';

export const passwordResetSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your email.')
    .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an email such as name@company.com.'),
});

export const signInSchema = passwordResetSchema.extend({
  password: z.string().min(1, 'Enter your password.'),
});
