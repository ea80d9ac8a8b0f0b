import { randomUUID } from "node:crypto";

const KEPT = 5000;

/** What was sent. Like a real receiver, it drops a repeat of an id that it holds. */
export class Outbox<Message> {
  readonly #messages = new Map<string, Message>();

  /** False for a repeat. */
  add(message: Message, id: string = randomUUID()): boolean {
    if (this.#messages.has(id)) return false;
    const [oldest] = this.#messages.set(id, message).keys();
    if (oldest && this.#messages.size > KEPT) this.#messages.delete(oldest);
    return true;
  }

  newestFirst(): Message[] {
    return [...this.#messages.values()].reverse();
  }
}
