import { EventEmitter } from 'node:events';
import type { Answer, Bus, Question } from './bus';
import type { Questions } from './topics';

export const channelOf = (topic: string, address?: string) =>
  address === undefined ? topic : `${topic}.${address}`;

/** The bus of a single machine. */
export function createLocalBus(): Bus {
  const topics = new EventEmitter();
  const questions = new EventEmitter();
  return {
    publish: (topic, message, address) => void topics.emit(channelOf(topic, address), message),
    subscribe(topic, handler, address) {
      const channel = channelOf(topic, address);
      topics.on(channel, handler);
      return () => void topics.off(channel, handler);
    },
    async ask<Name extends keyof Questions>(name: Name, question: Question<Name>) {
      const responders = questions.listeners(name) as ((asked: Question<Name>) => Answer<Name>)[];
      return responders.map((respond) => respond(question));
    },
    answer(name, responder) {
      questions.on(name, responder);
      return () => void questions.off(name, responder);
    },
    async close() {
      topics.removeAllListeners();
      questions.removeAllListeners();
    },
  };
}
