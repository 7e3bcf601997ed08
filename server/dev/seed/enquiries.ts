import type { Dependencies } from '../../src/dependencies.js';

export async function seedEnquiries(dependencies: Dependencies): Promise<void> {
  void dependencies;
}
