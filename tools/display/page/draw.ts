import { BRIGHTNESS } from '../../../src/domain/display/display';
import type { Face, Panel } from './face';
import { ledsFor, ROWS } from './leds';

const SVG = 'http://www.w3.org/2000/svg';
const DIMMEST = 0.2;

/** Strings become text nodes, never markup. */
function make(
  tag: string,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): Element {
  const drawn = tag === 'svg' || tag === 'path';
  const element = drawn ? document.createElementNS(SVG, tag) : document.createElement(tag);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  element.append(...children);
  return element;
}

function drawPanel({ caption, digits, colour }: Panel): Element {
  const { columns, lit, unlit } = ledsFor(digits);
  const figure = make(
    'svg',
    {
      role: 'img',
      'aria-label': digits.trim() || 'blank',
      viewBox: `-1 -1 ${columns + 1} ${ROWS + 1}`,
    },
    make('path', { class: 'unlit', d: unlit }),
    ...['glow', 'lit', 'core'].map(layer => make('path', { class: layer, d: lit })),
  );
  return make('section', { class: colour }, make('p', {}, caption), figure);
}

function shrinkToFit(line: HTMLElement): void {
  line.style.setProperty('--fit', String(Math.min(1, line.clientWidth / line.scrollWidth)));
}

export function draw(board: HTMLElement, { panels, footer, brightness }: Face): void {
  board.style.opacity = String(DIMMEST + ((1 - DIMMEST) * brightness) / BRIGHTNESS.max);
  board.textContent = '';
  board.append(make('div', {}, ...panels.map(drawPanel)), make('p', {}, footer));
  board.querySelectorAll('p').forEach(shrinkToFit);
}
