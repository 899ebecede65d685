import type { UseMutationResult } from '@tanstack/react-query';

import { useMutation } from '@tanstack/react-query';

import { showError, showSuccess } from '~/notifications';

/** A mutation that has no form: its failure, and `successMessage`, show as notifications. */
export function useAction<Result, Variables = void>(
  runAction: (variables: Variables) => Promise<Result>,
  successMessage?: string,
): UseMutationResult<Result, Error, Variables> {
  return useMutation<Result, Error, Variables>({
    mutationFn: (variables: Variables) => runAction(variables),
    onSuccess: () => {
      if (successMessage) showSuccess(successMessage);
    },
    onError: showError,
  });
}
