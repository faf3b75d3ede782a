@import url('icons.css');

@font-face {
  font-family: Outfit;
  font-weight: 400;
  src: url('/fonts/Outfit_400Regular.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 600;
  src: url('/fonts/Outfit_600SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/MaterialDesignIcons.ttf');
}

:root {
  --page: #f0f2f6;
  --card: #ffffff;
  --inset: #eceff5;
  --text: #1a2230;
  --muted: #5b6678;
  --blue: #2f6fdb;
  --on-blue: #ffffff;
  --amber: #f5a623;
  --amber-tint: #fff3dc;
  --orange: #ee6c3a;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #10141b;
    --card: #1b212c;
    --inset: #28303f;
    --text: #f1f4f9;
    --muted: #9aa6b9;
    --blue: #7aa9ff;
    --on-blue: #0c1a33;
    --amber-tint: #382d18;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font: 16px/1.35 Outfit, sans-serif;
}

h1 {
  font-size: 30px;
}

h2,
strong {
  font-size: 18px;
  font-weight: 600;
}

small,
.muted {
  color: var(--muted);
  font-size: 15px;
}

a,
button,
input {
  border: 0;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button {
  padding: 0;
  background: none;
  cursor: pointer;
}

.card {
  display: flex;
  flex-direction: column;
  padding: 20px;
  border-radius: 22px;
  background: var(--card);
}

.badge {
  flex: none;
  align-items: center;
  justify-content: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--inset);
  color: var(--blue);
  font-size: 26px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  padding: 11px 16px;
  border-radius: 24px;
  background: var(--card);
}

.chip .icon {
  color: var(--blue);
  font-size: 20px;
}

/* The sign-in, the shopping list and the recipe. */
.single {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: center;
  justify-items: start;
  gap: 16px;
  min-height: 100vh;
  padding: 24px;
}

.single .card {
  gap: 14px;
  width: 100%;
  padding: 32px;
}

.single input:not([type]) {
  width: 100%;
  margin-top: 6px;
  padding: 14px;
  border-radius: 12px;
  background: var(--inset);
}

.single button {
  padding: 14px;
  border-radius: 12px;
  background: var(--blue);
  color: var(--on-blue);
  font-weight: 600;
}

.single li {
  padding: 5px 0;
}
