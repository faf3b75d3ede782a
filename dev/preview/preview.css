html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0a0a0a;
}

#app {
  display: flex;
  isolation: isolate;
  user-select: none;
}

/* Android draws no focus ring; the app's fields color their own border. */
#app input {
  outline: none;
}

/* A page's prefers-color-scheme follows the color-scheme of its iframe. */
.page-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  color-scheme: light dark;
  background: Canvas;
}

[data-theme='light'] .page-view {
  color-scheme: light;
}

[data-theme='dark'] .page-view {
  color-scheme: dark;
}

.backlight {
  position: fixed;
  inset: 0;
  background: #000;
  pointer-events: none;
  transition: opacity 200ms;
}

/* The tooling is slate blue, so that it is never mistaken for the app. */
#device {
  --surface: #171c26;
  --raised: #252d3c;
  --muted: #9ca8bd;
  --accent: #8ab4ff;
  color: #eef2f8;
  color-scheme: dark;
  accent-color: var(--accent);
  font: 14px/20px Outfit_400Regular, sans-serif;
}

#device h1 {
  margin: 0;
  font: 18px/24px Outfit_500Medium, sans-serif;
}

#device h2 {
  width: 100%;
  margin: 0;
  color: var(--muted);
  font: 12px/20px Outfit_500Medium, sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

#device :is(a, button, select) {
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--raised);
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

#device :is(a, button, select):hover {
  background: #323c50;
}

#device button.drawer-tab {
  position: fixed;
  top: 50%;
  right: 0;
  padding: 12px 2px;
  border-radius: 8px 0 0 8px;
  font-size: 12px;
  opacity: 0.8;
  transform: translateY(-50%);
  writing-mode: vertical-rl;
}

.drawer {
  position: fixed;
  inset: 0 0 0 auto;
  width: min(340px, 100%);
  overflow-y: auto;
  background: var(--surface);
  box-shadow: 0 0 40px rgb(0 0 0 / 45%);
}

.drawer > * {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  padding: 12px 18px 14px;
  border-bottom: 1px solid var(--raised);
}

.drawer header {
  position: sticky;
  top: 0;
  justify-content: space-between;
  background: var(--surface);
}

.drawer-status {
  display: flex;
  justify-content: space-between;
  width: 100%;
  margin: 6px 0 0;
}

.drawer-status dt {
  color: var(--muted);
  font-size: 12px;
}

.drawer-status dd {
  margin: 0;
  color: var(--accent);
  font-size: 16px;
}

.drawer-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 28px;
  cursor: pointer;
}

.drawer-row input {
  width: 18px;
  height: 18px;
  margin: 0;
}

.drawer-row select {
  width: 148px;
}

.system-dialog {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 70%);
}

.system-dialog > div {
  width: 280px;
  padding: 24px;
  border-radius: 16px;
  background: var(--surface);
}

.system-dialog button {
  margin: 20px 8px 0 0;
}
