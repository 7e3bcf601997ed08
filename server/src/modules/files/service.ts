import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/errors.js';
import { isSignatureValid } from '../../storage/file-urls.js';
import { isArticleImagePublic } from '../articles/file-access.js';
import { isMediaPublic } from '../media/file-access.js';
import type { FileParams, FileSignature } from './schemas.js';

const PUBLIC_CHECKS = { media: isMediaPublic, articles: isArticleImagePublic };

/** Returns the file's storage path, or throws a 404 unless it is public or the URL is signed. */
export async function authorizeFile(
  dependencies: Dependencies,
  { collection, id, fileName }: FileParams,
  signature: FileSignature,
): Promise<string> {
  const directory = `${collection}/${id}`;
  const isAllowed =
    isSignatureValid(dependencies, directory, signature) ||
    (await PUBLIC_CHECKS[collection](dependencies.database, id));
  if (!isAllowed) throw createNotFoundError('file');
  return `${directory}/${fileName}`;
}
