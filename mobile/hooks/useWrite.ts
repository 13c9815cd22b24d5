import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { endpointFor, type CallAnswer, type CallInput, type CallName } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { api, type CallFailure, type CallOptions } from '@/services/api';
import { absorbWrite, refreshTopics } from '@/services/queries/client';

export type WriteInput<Name extends CallName> = CallInput<Name> & CallOptions;
export type Write<Name extends CallName> = UseMutationResult<CallAnswer<Name>, CallFailure, WriteInput<Name>>;

/** One write of the contract. Trying the same input again after a lost answer cannot apply it twice. */
export function useWrite<Name extends CallName>(name: Name): Write<Name> {
  const unsettled = useRef<{ input: string; idempotencyKey: string } | null>(null);
  return useMutation<CallAnswer<Name>, CallFailure, WriteInput<Name>>({
    mutationFn: (write) => {
      const input = JSON.stringify(write);
      if (unsettled.current?.input !== input) unsettled.current = { input, idempotencyKey: randomUUID() };
      return api.call(name, write, { idempotencyKey: unsettled.current.idempotencyKey, ...write });
    },
    onSuccess: (answer) => {
      unsettled.current = null;
      absorbWrite(name, answer);
    },
    onError: (failure) => {
      if (!failure.inconclusive) unsettled.current = null;
      // A conflict means that the screen is out of date.
      if (failure.status === 409) void refreshTopics(endpointFor(name).changes ?? []);
    },
  });
}
