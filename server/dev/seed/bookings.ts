import type { Dependencies } from '../../src/dependencies.js';

export async function seedBookings(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
