import type { Schemas } from '@/services/api/types';

export type Role = Schemas['Role'];

export const ROLES = ['talent', 'staff', 'admin'] as const;

export const ROLE_LABELS: Record<Role, string> = {
  talent: 'Talent',
  staff: 'Staff',
  admin: 'Admin',
};
