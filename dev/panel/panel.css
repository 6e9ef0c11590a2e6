@import '../fonts.css';
@import './controls.css';

:root {
  --ink: #1a1a2e;
  --gold: #ffd700;
  --page: #ebebf0;
  --card: #fff;
  --fill: #f2f2f4;
  --border: #dcdce4;
  --muted: #5c5c73;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    14px/1.4 Onest-Regular,
    sans-serif;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px 24px;
}

.phone {
  position: relative;
  box-sizing: content-box;
  overflow: hidden;
  border: 12px solid var(--ink);
  border-radius: 52px;
  background: var(--card);
  box-shadow: 0 24px 48px #1a1a2e40;
}

/* The camera cut-out, inside the top safe-area inset. */
.phone::after {
  content: '';
  position: absolute;
  inset: 8px 37% auto;
  aspect-ratio: 4.2;
  border-radius: 16px;
  background: var(--ink);
}

.phone iframe {
  position: absolute;
  border: 0;
  transform-origin: top left;
}

.panel {
  flex: 1 1 340px;
  max-width: 760px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 4px 0 16px;
}

.panel-header p {
  color: var(--muted);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(310px, 1fr));
  align-items: start;
  gap: 12px;
}

.section {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  overflow-wrap: anywhere;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.scroll {
  max-height: 160px;
  overflow-y: auto;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.grow {
  flex: 1;
  min-width: 0;
}

h1,
.heading {
  font: 20px Onest-Bold;
}

h2 {
  color: var(--muted);
  font: 12px Onest-SemiBold;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.label {
  font-family: Onest-Medium;
}

.hint {
  color: var(--muted);
  font-size: 13px;
  white-space: pre-line;
}

.error {
  padding: 8px 12px;
  border-radius: 10px;
  background: #fde8e8;
  color: #b71c1c;
}

.code-box {
  padding: 12px;
  border-radius: 12px;
  background: #fff7cc;
  text-align: center;
}

.code {
  font: 32px Onest-Bold;
  letter-spacing: 0.2em;
  user-select: all;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
  list-style: none;
}

.chips:empty {
  display: none;
}

.chips li {
  padding: 4px 10px;
  border-radius: 14px;
  background: var(--fill);
}
