import type { Dependencies } from '../../src/dependencies.js';

export async function seedInvitations(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
