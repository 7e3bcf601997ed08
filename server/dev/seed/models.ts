import type { Dependencies } from '../../src/dependencies.js';

export async function seedModels(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
