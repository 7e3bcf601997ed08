export const ROLES = ['talent', 'staff', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The signed-in user behind a request. A visitor is `null`. */
export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
  /** The linked model; set for talent only. */
  modelId: string | null;
}

export function isStaff(caller: Caller | null): boolean {
  return caller?.role === 'staff' || caller?.role === 'admin';
}

/** Staff manage every model's records; talent manage their own. */
export function canManageModel(caller: Caller | null, modelId: string): boolean {
  return isStaff(caller) || caller?.modelId === modelId;
}
