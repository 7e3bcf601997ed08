export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
