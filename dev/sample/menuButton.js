/** A corner button in shadow DOM, where Home Assistant has its own. */
export class MenuButton extends HTMLElement {
  connectedCallback() {
    const shadowRoot = this.attachShadow({ mode: 'open' });
    shadowRoot.innerHTML = `
      <style>
        button { width: 48px; height: 48px; padding: 13px; border: 0; background: none; color: var(--muted); cursor: pointer; }
      </style>
      <button aria-label="Menu">
        <svg viewBox="0 0 22 22" stroke="currentColor" stroke-width="2" stroke-linecap="round">
          <path d="M2 5h18M2 11h18M2 17h18" />
        </svg>
      </button>`;
    shadowRoot
      .querySelector('button')
      .addEventListener('click', () => this.dispatchEvent(new Event('toggle')));
  }
}
