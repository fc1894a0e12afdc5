/* The colour variables come from partials/colors.eta, which reads the app's own palette. */
* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--textPrimary);
  font:
    400 1rem / 1.375 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: clamp(2rem, 5vw, 2.75rem);
  line-height: 1.15;
  letter-spacing: -0.015em;
}

h2 {
  font-size: 1.5rem;
  line-height: 1.25;
}

h3 {
  font-size: 1em;
  font-weight: 600;
}

footer {
  margin-top: auto;
  padding: 48px 16px 32px;
  color: var(--textSecondary);
  font-size: 0.875rem;
  text-align: center;
}

:focus-visible,
.mode-switch label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.content {
  position: relative;
  width: 100%;
  max-width: 1120px;
  margin: 0 auto;
  padding: 0 16px;
}

.sprite {
  display: none;
}

.icon {
  display: block;
  flex: none;
  width: 1em;
  height: 1em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.truncated,
.sheet-links a {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.count {
  flex: none;
  color: var(--textSecondary);
  font-size: 0.875em;
  font-weight: 400;
}

.empty {
  padding: 64px 16px;
  color: var(--textSecondary);
  text-align: center;
}

.masthead {
  position: relative;
  overflow: hidden;
  padding-bottom: 84px;
  background: var(--sky);
}

.masthead.tall {
  min-height: 38vh;
}

/* The sun */
.masthead::before {
  content: '';
  position: absolute;
  right: 22%;
  bottom: 36px;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--sun);
}

.landscape {
  position: absolute;
  bottom: -1px;
  left: 0;
  width: 100%;
  height: 80px;
}

.far-hill {
  fill: var(--farHill);
}

.near-hill {
  fill: var(--nearHill);
}

.ground {
  fill: var(--background);
}

.trees {
  position: absolute;
  right: 6%;
  bottom: 26px;
  width: 52px;
  fill: var(--tree);
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 76px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}

.button {
  padding: 11px 20px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--onPrimary);
  font-weight: 600;
  text-decoration: none;
}

.button:active {
  scale: 0.97;
}

.overline {
  display: flex;
  align-items: center;
  gap: 6px;
  margin: 16px 0 4px;
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.sheet-links {
  position: sticky;
  top: 0;
  z-index: 1;
  border-bottom: 1px solid var(--border);
  background: var(--background);
}

.sheet-links .content {
  display: flex;
  overflow-x: auto;
  padding: 0 4px;
}

.sheet-links a {
  flex: none;
  max-width: 220px;
  padding: 14px 12px;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

.sheet-links a:hover {
  text-decoration: underline;
  text-underline-offset: 4px;
}

.sheet {
  margin-top: 28px;
  scroll-margin-top: 64px;
}

.sheet-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  margin-bottom: 12px;
}

.mode-switch {
  display: flex;
  border-radius: 12px;
  background: var(--surfaceMuted);
}

.mode-switch label {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 10px;
  border: 3px solid transparent;
  border-radius: 12px;
  color: var(--textSecondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.mode-switch label:has(:checked) {
  background: var(--surfaceRaised) padding-box;
  color: var(--textPrimary);
}

.mode-switch input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

/* A browser without :has() shows both modes. */
.sheet:has([value='canvas']:checked) .kanban,
.sheet:has([value='kanban']:checked) .canvas {
  display: none;
}

.notice {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 440px;
  margin: -44px auto 0;
  padding: 0 24px 32px;
  text-align: center;
}

.notice h1 {
  font-size: 1.75rem;
}

.notice p {
  color: var(--textSecondary);
}

.notice-icon {
  margin-bottom: 20px;
  padding: 22px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: var(--accent);
  font-size: 32px;
  rotate: -6deg;
}
