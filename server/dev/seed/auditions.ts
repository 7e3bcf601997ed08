import type { Dependencies } from '../../src/dependencies.js';

export async function seedAuditions(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
