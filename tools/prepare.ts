// npm runs this after an install in a checkout, and before it packs one, as it does for a git URL.
import { resolve } from 'node:path';
import { ROOT } from './expo';
import './make-fonts';

const calledHere = `${resolve(process.env.INIT_CWD ?? ROOT)}/`.startsWith(ROOT);
const packing = process.env.npm_command === 'pack' || !calledHere;
if (packing) {
  await import('./build-web');
  await import('./build-server');
}
