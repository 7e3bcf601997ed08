import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Schemas } from '@/services/api/types';
import { createPersistOptions } from './persistence';

type ModelSummary = Schemas['ModelSummary'];

export interface ShortlistItem {
  modelId: string;
  addedAt: string;
  /** The model as last seen, shown offline and after the model leaves the roster. */
  model: ModelSummary;
}

interface ShortlistState {
  /** Oldest first. */
  items: ShortlistItem[];
}

export const useShortlistStore = create<ShortlistState>()(
  persist((): ShortlistState => ({ items: [] }), createPersistOptions('shortlist')),
);

export function useIsShortlisted(modelId: string): boolean {
  return useShortlistStore((state) => state.items.some((item) => item.modelId === modelId));
}

/** Drops the portfolio and bio when `model` is a whole profile. */
function toSnapshot(model: ModelSummary): ModelSummary {
  const { id, displayName, division, heightCm, bustCm, waistCm, hipsCm, city, published, cover } =
    model;
  return { id, displayName, division, heightCm, bustCm, waistCm, hipsCm, city, published, cover };
}

/** Adds `model` unless it is listed. An earlier `addedAt` restores a removed item to its position. */
export function addToShortlist(model: ModelSummary, addedAt = new Date().toISOString()): void {
  useShortlistStore.setState(({ items }) => {
    if (items.some((item) => item.modelId === model.id)) return { items };
    const allItems = [...items, { modelId: model.id, addedAt, model: toSnapshot(model) }];
    return { items: allItems.sort((first, second) => first.addedAt.localeCompare(second.addedAt)) };
  });
}

export function removeFromShortlist(modelId: string): void {
  useShortlistStore.setState(({ items }) => ({
    items: items.filter((item) => item.modelId !== modelId),
  }));
}

/** Records the server's answer for `requestedIds`; a model that it omitted has left the roster. */
export function updateShortlistSnapshots(requestedIds: string[], models: ModelSummary[]): void {
  useShortlistStore.setState(({ items }) => ({
    items: items.map((item) => {
      if (!requestedIds.includes(item.modelId)) return item;
      const model = models.find(({ id }) => id === item.modelId);
      return { ...item, model: model ?? { ...item.model, published: false, cover: null } };
    }),
  }));
}
