:root {
  color-scheme: light dark;
  --background: #fafaf7;
  --card: #ffffff;
  --border: #e7e7ec;
  --fill: #f2f2f4;
  --text: #1a1a2e;
  --secondary-text: #62627a;
  --primary: #1a1a2e;
  --on-primary: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121218;
    --card: #1e1e28;
    --border: #30303e;
    --fill: #292935;
    --text: #f4f4f8;
    --secondary-text: #a9a9bc;
    --primary: #ffd700;
    --on-primary: #1a1a2e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background-color: var(--background);
  background-image: linear-gradient(
    color-mix(in srgb, var(--brand) 32%, var(--background)),
    var(--background) 360px
  );
  background-repeat: no-repeat;
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
  min-height: 100vh;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 12px;
  margin: 0 auto;
  max-width: 440px;
  padding: 16px 16px 32px;
}

nav {
  background: var(--card);
  border-radius: 12px;
  display: flex;
  justify-self: end;
}

nav a {
  border-radius: 12px;
  color: var(--secondary-text);
  font-size: 14px;
  font-weight: 600;
  line-height: 44px;
  padding: 0 16px;
  text-decoration: none;
}

nav a[aria-current],
button {
  background: var(--primary);
  color: var(--on-primary);
}

header {
  font-size: 18px;
  font-weight: 600;
  padding: 12px 0;
  text-align: center;
}

.logo {
  background: #ffffff;
  border-radius: 20px;
  height: 80px;
  margin-bottom: 4px;
  object-fit: contain;
  padding: 8px;
  width: 80px;
}

svg.logo {
  background: #1a1a2e;
  fill: none;
  stroke: #ffd700;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

section {
  background: var(--card);
  border: 1px solid var(--border);
  border-radius: 16px;
  display: grid;
  gap: 8px;
  padding: 20px 16px;
}

h1 {
  font-size: 24px;
  line-height: 1.2;
}

h2 {
  font-size: 16px;
}

ol {
  display: grid;
  gap: 8px;
  padding-left: 24px;
}

code {
  font:
    700 32px/1.3 ui-monospace,
    monospace;
  letter-spacing: 0.12em;
  user-select: all;
}

button {
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
  min-height: 52px;
}

button:active {
  opacity: 0.8;
}

.centered {
  text-align: center;
}

.secondary {
  color: var(--secondary-text);
}

.code-panel {
  background: var(--fill);
  border-radius: 12px;
  margin: 8px 0 4px;
  padding: 12px;
}
