import {
  hashKey,
  useIsMutating,
  useMutation,
  type MutateOptions,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import {
  causesByField,
  describeFailure,
  hasCode,
  RequestFailure,
  UnconfirmedWrite,
} from '@/lib/failure';
import { queryClient } from '@/lib/queryClient';
import { forgetUnansweredWrites } from '@/lib/unansweredWrites';
import { useConnectionStore } from '@/stores/connectionStore';
import { showToast } from '@/stores/toastStore';

const mutationKey = ['write'];

export interface FieldErrors<Values extends FieldValues> {
  /** The server's complaints about a field of this form are shown at that field. */
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;
  /** By error code: the field that it is about, and what to say there. */
  refusals?: Record<string, readonly [field: FieldPath<Values>, message: string]>;
}

interface Options<Reply, Input, Values extends FieldValues>
  extends Omit<UseMutationOptions<Reply, Error, Input>, 'mutationKey'>, FieldErrors<Values> {
  /** Confirms the write in a toast. */
  saved?: string;
}

function fieldErrorsOf<Values extends FieldValues>(
  error: unknown,
  { form, refusals }: FieldErrors<Values>,
) {
  const refusal = error instanceof RequestFailure && refusals?.[error.code];
  if (refusal) return [refusal];
  return causesByField(error)
    .map(([path, cause]) => [path as FieldPath<Values>, cause] as const)
    .filter(([path]) => form?.getValues(path) !== undefined);
}

/**
 * Every change that the user asks of the server. It is `useMutation`, but a second call while one
 * is under way does nothing. With a `scope`, calls that differ wait their turn instead.
 */
export function useWrite<Reply, Input = void, Values extends FieldValues = FieldValues>({
  saved,
  form,
  refusals,
  ...options
}: Options<Reply, Input, Values>) {
  const running = useRef<{ input: Input; reply: Promise<Reply> }>(null);
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const mutation = useMutation({
    ...options,
    mutationKey,
    async onSuccess(...outcome) {
      forgetUnansweredWrites();
      if (saved) showToast(saved);
      await options.onSuccess?.(...outcome);
    },
    async onError(error, input, ...rest) {
      // If it was done after all, the screens should show that.
      if (error instanceof UnconfirmedWrite || hasCode(error, 'outcome_unknown')) {
        void queryClient.invalidateQueries();
      }
      // A screen shows the error of its latest call only.
      const isOvertaken = running.current?.input !== input;
      if (!isShown.current || isOvertaken) showToast(describeFailure(error), { failed: true });
      for (const [field, message] of fieldErrorsOf(error, { form, refusals })) {
        form?.setError(field, { type: 'server', message }, { shouldFocus: true });
      }
      await options.onError?.(error, input, ...rest);
    },
  });

  const { error, reset } = mutation;
  const backOnline = useConnectionStore((now) => now.hasNetwork && hasCode(error, 'offline'));
  useEffect(() => {
    if (backOnline) reset();
  }, [backOnline, reset]);

  function mutateAsync(input: Input, callbacks?: MutateOptions<Reply, Error, Input>) {
    const before = running.current;
    if (before && (!options.scope || hashKey([before.input]) === hashKey([input]))) {
      return before.reply;
    }
    const reply: Promise<Reply> = mutation.mutateAsync(input, callbacks).finally(() => {
      if (running.current?.reply === reply) running.current = null;
    });
    running.current = { input, reply };
    return reply;
  }

  return {
    ...mutation,
    mutateAsync,
    mutate: (...call: Parameters<typeof mutateAsync>) => void mutateAsync(...call).catch(() => {}),
    /** The error for a banner: none while it is shown at a field. */
    failure: fieldErrorsOf(error, { form, refusals }).length > 0 ? null : error,
  };
}

export type Write = Pick<
  UseMutationResult<unknown, Error, void>,
  'mutate' | 'reset' | 'isPending' | 'error'
>;

/** A write that is on its way cannot be discarded. */
export const useIsWriting = () => useIsMutating({ mutationKey }, queryClient) > 0;
