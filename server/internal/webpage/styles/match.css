.home {
  --side: #2f8cff;
  --side-fill: var(--accent-fill);
  --side-text: var(--text-primary);
}
.away {
  --side: var(--away);
  --side-fill: var(--away);
  --side-text: var(--background);
}
:root {
  --away: #f5a623;
  --surface-elevated: #111d2e;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
b {
  font-family: var(--condensed);
  font-variant-numeric: tabular-nums;
}
small {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}
section,
aside {
  display: flex;
  min-width: 0;
  flex-direction: column;
  gap: 12px;
}
.trailing {
  color: var(--text-muted);
}
.score-card {
  padding: 16px;
  background:
    linear-gradient(to right, #2f8cff 2px, #2f8cff4d 2px, transparent 28px),
    linear-gradient(to left, #f5a623 2px, #f5a6234d 2px, transparent 28px),
    linear-gradient(150deg, #011a35, #010e1e);
}
.team {
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
.crest {
  display: grid;
  width: 2.6em;
  height: 2.6em;
  flex: none;
  place-items: center;
  border-radius: 50%;
  outline: 1px solid color-mix(in srgb, var(--side-text) 45%, transparent);
  outline-offset: -3px;
  background: var(--side-fill);
  color: var(--side-text);
  font: italic 800 1.25rem/1 var(--condensed);
}

/* The video stays in view while the rallies scroll under it. */
@media (max-width: 671px) and (orientation: portrait) {
  .stage:not(.state) {
    position: sticky;
    z-index: 1;
    top: 0;
  }
}
@media (min-width: 1000px) {
  body:has(aside) {
    --page-width: 1280px;
  }
  main:has(aside) {
    position: relative;
    padding-right: 404px;
  }
  aside {
    position: absolute;
    top: 0;
    right: 0;
    width: 380px;
  }
}
