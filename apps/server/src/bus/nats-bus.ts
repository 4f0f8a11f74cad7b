import type { Msg, NatsConnection, Subscription } from '@nats-io/transport-node';
import { SECOND_MS } from '@smart-meter/core/clock';
import type { Logger } from 'pino';
import type { Answer, Bus, Question } from './bus';
import { channelOf, createLocalBus } from './local-bus';
import { keepTryingNats } from './nats-connection';
import { trackPeers } from './nats-peers';
import type { Questions } from './topics';

const ANSWER_TIMEOUT_MS = SECOND_MS;
const CLOSE_TIMEOUT_MS = SECOND_MS;

/**
 * Joins several nodes over core NATS. A node's own messages never leave the process to come back,
 * so it keeps serving its own meters and phones while NATS is down.
 */
export async function connectNatsBus(url: string, fleet: string, log: Logger): Promise<Bus> {
  const local = createLocalBus();
  const subjectOf = (channel: string) => `smart-meter.${fleet}.${channel}`;
  const closing = new AbortController();
  /** Each subscribes once there is a connection. */
  const waiting = new Set<(nats: NatsConnection) => void>();
  let nats: NatsConnection | undefined;
  let connected = false;

  // The client buffers without limit while it is disconnected.
  function send(subject: string, message: unknown) {
    if (!connected) return;
    try {
      nats?.publish(subject, JSON.stringify(message));
    } catch (err) {
      log.warn({ err, subject }, 'could not publish on the bus');
    }
  }

  function receive<Message>(subject: string, handler: (message: Message, raw: Msg) => void) {
    let subscription: Subscription | undefined;
    const subscribe = (connection: NatsConnection) => {
      subscription = connection.subscribe(subject, {
        callback(failure, raw) {
          try {
            if (failure) throw failure;
            handler(raw.json(), raw);
          } catch (err) {
            log.warn({ err, subject }, 'dropped a message from the bus');
          }
        },
      });
    };
    if (nats) subscribe(nats);
    else waiting.add(subscribe);
    return both(
      () => waiting.delete(subscribe),
      () => subscription?.unsubscribe(),
    );
  }

  const peers = trackPeers(
    (greeting) => send(subjectOf('nodes'), greeting),
    (handler) => receive(subjectOf('nodes'), handler),
  );

  const bus: Bus = {
    publish(topic, message, address) {
      local.publish(topic, message, address);
      send(subjectOf(channelOf(topic, address)), message);
    },
    subscribe: (topic, handler, address) =>
      both(
        local.subscribe(topic, handler, address),
        receive(subjectOf(channelOf(topic, address)), handler),
      ),
    async ask(name, question) {
      const answers = await local.ask(name, question);
      if (!nats || !connected || peers.count() === 0) return answers;
      try {
        const replies = await nats.requestMany(subjectOf(`ask.${name}`), JSON.stringify(question), {
          strategy: 'count',
          maxMessages: peers.count(),
          maxWait: ANSWER_TIMEOUT_MS,
        });
        for await (const reply of replies) answers.push(reply.json());
      } catch (err) {
        log.warn({ err, name }, 'no answer from the other nodes');
      }
      return answers;
    },
    answer: <Name extends keyof Questions>(
      name: Name,
      responder: (question: Question<Name>) => Answer<Name>,
    ) =>
      both(
        local.answer(name, responder),
        receive<Question<Name>>(subjectOf(`ask.${name}`), (question, raw) =>
          raw.respond(JSON.stringify(responder(question))),
        ),
      ),
    async close() {
      closing.abort();
      peers.leave();
      await local.close();
      if (nats) await drain(nats);
    },
  };

  function join() {
    connected = true;
    peers.join();
    bus.publish('nodeJoined', null);
  }

  async function followStatus(connection: NatsConnection) {
    for await (const { type } of connection.status()) {
      if (type === 'disconnect') {
        connected = false;
        log.warn('lost the connection to NATS');
      } else if (type === 'reconnect') {
        log.info('reconnected to NATS');
        join();
      }
    }
  }

  await keepTryingNats(url, log, closing.signal, (connection) => {
    nats = connection;
    for (const subscribe of waiting) subscribe(connection);
    waiting.clear();
    join();
    void followStatus(connection);
  }).catch(async (error: unknown) => {
    await bus.close();
    throw error;
  });
  return bus;
}

async function drain(nats: NatsConnection) {
  const giveUp = setTimeout(() => void nats.close(), CLOSE_TIMEOUT_MS);
  await Promise.race([nats.drain().catch(() => nats.close()), nats.closed()]);
  clearTimeout(giveUp);
}

const both = (first: () => void, second: () => void) => () => {
  first();
  second();
};
