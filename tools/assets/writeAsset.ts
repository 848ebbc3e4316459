import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function writeAsset(file: string, content: string | Buffer): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  console.log(file);
}
