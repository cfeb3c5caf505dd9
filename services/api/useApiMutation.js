import {useMutation, useQueryClient} from '@tanstack/react-query';

/**
 * A mutation that stays pending until the queries under `affectedKeys` have been refetched, so that
 * a form closes onto a list that already shows the change.
 */
export function useApiMutation(mutationFn, affectedKeys = []) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(affectedKeys.map(queryKey => queryClient.invalidateQueries({queryKey}))),
  });
}
