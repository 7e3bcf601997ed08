/** Staff receive every event; `booking:changed` also reaches the talent of `modelId`. */
export type RealtimeEvent =
  | { name: 'booking:changed'; bookingId: string; modelId: string }
  | { name: 'enquiry:new'; enquiryId: string }
  | { name: 'media:pending'; mediaId: string; modelId: string };

export interface EventPublisher {
  /** Call after the commit, so that a client's refetch sees the change. */
  publish(event: RealtimeEvent): void;
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
}
