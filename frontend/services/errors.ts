import type { RefusalReply } from '@equestrian/core/api/common';

/** Our server answered, and said no. Its message is worded for the person using the app. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, reply: RefusalReply) {
    super(reply.message);
    this.status = status;
    this.code = reply.code;
    this.fields = reply.fields ?? {};
  }
}

/** No answer from our server: no network, too slow, or a reply from something else. A write may still have happened. */
export class Unreachable extends Error {
  constructor() {
    super('The server could not be reached. Check your connection and try again.');
  }
}
