import type { Dependencies } from '../../src/dependencies.js';

export async function seedCheckIns(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
