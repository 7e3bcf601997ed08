import type { EventPublisher, RealtimeEvent } from '../../src/realtime/event-publisher.js';

export class FakeEventPublisher implements EventPublisher {
  events: RealtimeEvent[] = [];
  disconnectedSessionIds: string[] = [];
  disconnectedUserIds: string[] = [];

  publish(event: RealtimeEvent): void {
    this.events.push(event);
  }

  disconnectSession(sessionId: string): void {
    this.disconnectedSessionIds.push(sessionId);
  }

  disconnectUser(userId: string): void {
    this.disconnectedUserIds.push(userId);
  }
}
