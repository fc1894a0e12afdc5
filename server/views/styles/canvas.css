.canvas {
  max-height: max(90vh, 1200px);
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: radial-gradient(var(--gridDot) 1px, transparent 1.5px) 0 0 / 20px 20px local;
}

@media (max-width: 600px) {
  .canvas {
    margin: 0 -16px;
    border-width: 1px 0;
    border-radius: 0;
  }
}

/* Sizes are in pixels, and match the metrics with which @dayleaf/core/board computes the frames. */
.surface {
  position: relative;
  isolation: isolate;
  margin: 0 auto;
  font-size: 16px;
  line-height: 22px;
}

.connectors {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
}

.connectors path {
  fill: none;
  stroke: var(--stroke);
  stroke-width: 2;
}

.node {
  position: absolute;
  scroll-margin: 30vh 16px;
}

.node > :first-child {
  height: 100%;
}

/* The title comes first: badges that do not fit wrap into a column outside the frame. */
.node .card {
  flex-wrap: wrap;
  column-gap: 24px;
  overflow: hidden;
  padding-bottom: 6px;
}

.node .badges {
  height: 26px;
  overflow: hidden;
  line-height: 18px;
}

.sticky {
  padding: 14px 14px 0;
  border-radius: 4px;
  background: var(--paper);
  box-shadow: var(--stickyShadow);
  color: var(--stickyInk);
  font:
    500 24px / 26px Caveat,
    cursive;
  white-space: pre-wrap;
  rotate: -2deg;
}

.node:nth-child(even) .sticky {
  rotate: 1.5deg;
}

.topic {
  display: grid;
  place-content: center;
  padding: 0 8px;
  border: 1.5px solid var(--stroke);
  border-radius: 20px;
  background: var(--surface);
  font-size: 14px;
  font-weight: 600;
  line-height: 20px;
  text-align: center;
  white-space: pre-wrap;
}

.topic.root {
  background: var(--stroke);
  color: var(--surface);
  font-size: 16px;
  line-height: 22px;
}

.branch-toggle {
  position: absolute;
  top: calc(50% - 22px);
  left: 100%;
  display: grid;
  place-content: center;
  width: 44px;
  height: 44px;
  text-decoration: none;
}

.branch-toggle span {
  min-width: 24px;
  padding: 0 4px;
  border-radius: 12px;
  background: var(--stroke);
  color: var(--surface);
  font-size: 12px;
  line-height: 24px;
  text-align: center;
}

/* The background lies behind the connectors of a mind map that the container holds. */
.container::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -2;
  border-radius: 16px;
  background: var(--tint);
}

.container h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 44px;
  padding: 0 12px;
}

.container .count {
  margin-left: auto;
}

.container a {
  position: absolute;
  inset: 0 0 auto;
  height: 44px;
  border-radius: 16px;
}

.node > .entry {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 40px;
  margin: 2px 6px;
  padding: 0 8px;
  border-radius: 10px;
  background: var(--surface);
}

.entry.done .truncated {
  text-decoration: line-through;
}

.entry-mark {
  display: grid;
  flex: none;
  place-content: center;
  width: 22px;
  height: 22px;
}

.ring {
  border: 1.5px solid var(--controlBorder);
  border-radius: 50%;
  font-size: 14px;
}

.done .ring {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}

.table-frame,
.drawing {
  display: block;
  overflow: hidden;
  border-radius: 12px;
  outline: 1px solid var(--border);
  background: var(--surface);
}

.drawing {
  padding: 4px;
}

.drawing img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

table {
  width: 100%;
  height: 100%;
  border-spacing: 0;
  font-size: 14px;
  line-height: 20px;
}

/* Lines are shadows and not borders, so that they add nothing to the height of the frame. */
th,
td {
  height: 34px;
  min-width: 72px;
  padding: 7px 10px;
  box-shadow: -1px -1px 0 var(--border);
  text-align: start;
  vertical-align: top;
  white-space: pre-wrap;
}

th {
  background: var(--surfaceMuted);
  font-weight: 600;
}

.numeric {
  text-align: end;
}
