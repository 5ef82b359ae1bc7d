import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { apiDocument, DOCUMENT_FILE } from './api-document';

const json = JSON.stringify(await apiDocument());
await writeFile(DOCUMENT_FILE, await format(json, { parser: 'json', printWidth: 100 }));
