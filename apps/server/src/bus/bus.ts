import type { Questions, Topics } from './topics';

export type Question<Name extends keyof Questions> = Questions[Name]['question'];
export type Answer<Name extends keyof Questions> = Questions[Name]['answer'];

/** Carries messages to every node, the sender's included. Delivery is at most once. */
export interface Bus {
  /** Never throws. With `address`, only subscribers of that address receive the message. */
  publish<Topic extends keyof Topics>(topic: Topic, message: Topics[Topic], address?: string): void;
  /** Returns the function that unsubscribes. The handler must not throw. */
  subscribe<Topic extends keyof Topics>(
    topic: Topic,
    handler: (message: Topics[Topic]) => void,
    address?: string,
  ): () => void;
  /** Resolves with one answer from each node that can be reached. Never rejects. */
  ask<Name extends keyof Questions>(name: Name, question: Question<Name>): Promise<Answer<Name>[]>;
  answer<Name extends keyof Questions>(
    name: Name,
    responder: (question: Question<Name>) => Answer<Name>,
  ): () => void;
  close(): Promise<void>;
}
