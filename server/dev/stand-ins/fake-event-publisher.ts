import type { EventPublisher, RealtimeEvent } from '../../src/realtime/event-publisher.js';

/** Records events. It has no sockets to disconnect. */
export class FakeEventPublisher implements EventPublisher {
  events: RealtimeEvent[] = [];

  publish(event: RealtimeEvent): void {
    this.events.push(event);
  }

  disconnectSession(): void {}

  disconnectUser(): void {}
}
