/** Subscribers by topic, so that a change to one sheet wakes only those who watch it. */
export class Listeners {
  private readonly byTopic = new Map<string, Set<() => void>>();

  add(topic: string, listener: () => void): () => void {
    const listeners = this.byTopic.get(topic) ?? new Set();
    this.byTopic.set(topic, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  tell(topic: string): void {
    for (const listener of [...(this.byTopic.get(topic) ?? [])]) listener();
  }

  tellAll(): void {
    for (const topic of [...this.byTopic.keys()]) this.tell(topic);
  }
}
