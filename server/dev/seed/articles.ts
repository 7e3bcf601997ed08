import type { Dependencies } from '../../src/dependencies.js';

export async function seedArticles(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
