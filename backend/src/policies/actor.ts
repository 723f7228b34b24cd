export interface Account {
  kind: 'account';
  sessionId: string;
  userId: string;
}

/** Good only for judging at one event: one judge's work or, with no judge, anyone's. */
export interface Tablet {
  kind: 'tablet';
  sessionId: string;
  eventId: string;
  judgeId: string | null;
}

export type Actor = Account | Tablet;
