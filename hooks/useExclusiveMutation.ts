import { useMutation, type MutateOptions } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from './useAppScope';

/** The double-tap timeout of Android's ViewConfiguration. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

export interface ExclusiveMutation<Variables> {
  run(variables: Variables): void;
  isPending: boolean;
}

/**
 * A mutation that a double tap runs once: a call is ignored while another runs, and just after a
 * quick one has succeeded. `onSuccess` is skipped when the caller has unmounted.
 */
export function useExclusiveMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onSuccess?: MutateOptions<Result, Error, Variables>['onSuccess'],
): ExclusiveMutation<Variables> {
  const { clock } = useServices();
  const blockedUntilMsRef = useRef(-Infinity);
  const { mutate, isPending } = useMutation({
    mutationFn,
    onMutate: () => clock.getMonotonicMs(),
    onSettled(_result, error, _variables, startMs = 0) {
      blockedUntilMsRef.current = error ? -Infinity : startMs + DOUBLE_TAP_TIMEOUT_MS;
    },
  });

  function run(variables: Variables): void {
    if (clock.getMonotonicMs() < blockedUntilMsRef.current) return;
    blockedUntilMsRef.current = Infinity;
    mutate(variables, { onSuccess });
  }

  return { run, isPending };
}
