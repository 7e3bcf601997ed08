import { readFile } from 'node:fs/promises';

const DEPLOYMENT_GUIDE_URL = new URL('../../../../docs/deployment.md', import.meta.url);

/** Returns the first code block of docs/deployment.md that contains `marker`. */
export async function readDocumentedScript(marker) {
  const blocks = (await readFile(DEPLOYMENT_GUIDE_URL, 'utf8')).matchAll(/^```\w+\n(.*?)^```/gms);
  const script = [...blocks].map(([, code]) => code).find((code) => code.includes(marker));
  if (!script) throw new Error(`docs/deployment.md has no code block that contains "${marker}"`);
  return script;
}
