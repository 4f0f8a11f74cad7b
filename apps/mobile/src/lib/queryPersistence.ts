import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { createAnswerStore } from './answerStore';
import { CACHE_LIFETIME_MS } from './queryClient';

export const queryPersistence = {
  persister: createAnswerStore(),
  maxAge: CACHE_LIFETIME_MS,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  },
} satisfies Omit<PersistQueryClientOptions, 'queryClient'>;
