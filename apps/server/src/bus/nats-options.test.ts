import { expect, test } from 'vitest';
import { natsOptions } from './nats-options';

test.for([
  ['nats://meters:p%40ss@bus', { servers: ['bus'], user: 'meters', pass: 'p@ss' }],
  ['tls://secret@bus:4443', { servers: ['bus:4443'], token: 'secret', tls: {} }],
  ['nats://one:4222, nats://two:4222', { servers: ['one:4222', 'two:4222'] }],
] as const)('no part of %s is dropped', ([address, options]) => {
  expect(natsOptions(address)).toMatchObject(options);
});
