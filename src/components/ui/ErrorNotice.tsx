import type { ReactNode } from 'react';
import { getErrorMessage } from '@/services/api/errors';
import { Notice } from './Notice';

/** Shows why a mutation failed. Renders nothing while `error` is `null`. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger" message={getErrorMessage(error)} />;
}
