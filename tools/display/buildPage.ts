import path from 'node:path';
import { buildSync } from 'esbuild';

const bundle = (file: string): string =>
  buildSync({
    entryPoints: [path.join(__dirname, 'page', file)],
    bundle: true,
    minify: true,
    write: false,
    // A television's browser is often years old.
    target: 'chrome80',
    loader: { '.ttf': 'dataurl' },
  }).outputFiles[0].text;

/** One document, with its font inside. */
export const buildPage = (): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Polo Timer display</title>
<link rel="icon" href="data:,">
<style>${bundle('board.css')}</style>
<main></main>
<script>${bundle('main.ts')}</script>
</html>`;
