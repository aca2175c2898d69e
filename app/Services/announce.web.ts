const LINGER_MS = 7000;

// A closed shadow root keeps this second copy of the screen's words out of the page's own text.
const host = document.body.appendChild(document.createElement('div'));
const log = host.attachShadow({ mode: 'closed' }).appendChild(document.createElement('div'));
host.style.cssText = 'position: fixed; top: 0; clip-path: inset(50%)';
log.role = 'log';
log.ariaLive = 'polite';

export function announce(text: string): void {
  const line = document.createElement('p');
  line.textContent = text;
  log.append(line);
  setTimeout(() => line.remove(), LINGER_MS);
}

export function announceStatus(_text: string): void {}
