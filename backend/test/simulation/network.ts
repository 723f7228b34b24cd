import type { Answer, Transport } from '../../../frontend/offline/ports';
import type { Call } from './server';
import type { World } from './world';

export type Signal = 'good' | 'weak' | 'none' | 'portal';

const FATES = {
  good: { delivered: 88, 'lost reply': 4, duplicate: 4, 'late request': 4 },
  weak: {
    delivered: 40,
    'lost request': 8,
    'lost reply': 14,
    duplicate: 10,
    'late request': 10,
    'captive portal': 8,
    'too large': 6,
    'server fault': 4,
  },
  none: { 'no signal': 1 },
  portal: { 'captive portal': 1 },
};

const PORTAL_ANSWERS = [
  { status: 200, body: '<html>Welcome to the showground wifi</html>' },
  { status: 200, body: { status: 'ok', results: [] } },
  { status: 401, body: 'Sign in to this network' },
];

/** The air between tablets and the server. */
export class Network {
  /** Requests that will still reach the server, long after their senders have moved on. */
  private readonly strays: Call[] = [];

  constructor(private readonly world: World) {}

  transportFor(tab: { alive: boolean }, signal: () => Signal): Transport {
    const send = (call: Call): Promise<Answer> =>
      new Promise((resolve, reject) => {
        const sentWith = signal();
        // Through JSON, as on the wire.
        const copy = JSON.parse(JSON.stringify(call));
        this.world.later(null, async () => {
          const answer = await this.carry(copy, sentWith);
          if (tab.alive) this.world.later(tab, () => (answer ? resolve(answer) : reject(new Error('No answer.'))));
        });
      });
    return {
      health: () => send({ url: '/health' }),
      assignedEvents: (token) => send({ url: '/judging/events', token }),
      download: (token, eventId, whole) => send({ url: `/events/${eventId}/sheets?whole=${whole}`, token }),
      sync: (token, body) => send({ url: '/sheets/sync', token, body }),
    };
  }

  async deliverStray(): Promise<boolean> {
    const [call] = this.strays.splice(this.world.chance.below(this.strays.length), 1);
    if (call) await this.arrive(call);
    return call !== undefined;
  }

  private async carry(call: Call, signal: Signal): Promise<Answer | null> {
    const { world } = this;
    const fate = world.calm ? 'delivered' : world.chance.weighted<string>(FATES[signal]);
    if (fate !== 'delivered') world.note(fate, call.url);
    if (fate === 'no signal' || fate === 'lost request') return null;
    if (fate === 'captive portal') return world.chance.pick(PORTAL_ANSWERS) ?? null;
    if (fate === 'too large') return { status: 413, body: { code: 'too-large', message: 'That is too large.' } };
    if (call.body && (fate === 'duplicate' || fate === 'late request')) this.strays.push(call);
    if (fate === 'late request') return null;
    const answer = await this.arrive(call);
    if (fate === 'server fault') return { status: 500, body: { code: 'fault', message: 'Something went wrong.' } };
    return fate === 'lost reply' ? null : answer;
  }

  private async arrive(call: Call): Promise<Answer> {
    const answer = await this.world.server.call(call);
    this.world.note(answer.status === 401 ? '401' : 'request', `${call.url} ${answer.status}`);
    if (answer.status >= 500) throw new Error(`The server failed on ${call.url}.`);
    return answer;
  }
}
