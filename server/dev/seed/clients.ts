import type { Dependencies } from '../../src/dependencies.js';

export async function seedClients(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
