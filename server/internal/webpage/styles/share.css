:root {
  --page-width: min(1040px, max(640px, 68svh * 16 / 9));
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: -2px;
}
body {
  display: flex;
  flex-direction: column;
  padding-block: 8px 24px;
}
header,
main,
footer {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
}
header {
  display: flex;
  min-height: 44px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
}
main {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
footer {
  margin-top: auto;
  padding-top: 40px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
footer a {
  display: inline-block;
  padding: 13px 12px;
  color: var(--accent-text);
  font-weight: 600;
}
.button.open-app {
  min-height: 44px;
  font-size: 0.9375rem;
}
hgroup {
  display: grid;
  gap: 4px;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}
hgroup .label {
  color: var(--accent-text);
  font-size: 0.9375rem;
}
h1 {
  color: var(--text-primary);
  font-size: clamp(1.875rem, 5vw, 2.5rem);
}
h2 {
  font: 700 1.375rem/1.2 var(--condensed);
}
.note {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.stage {
  position: relative;
  aspect-ratio: 16 / 9;
  margin-inline: -16px;
  background: #000;
  overflow: clip;
}
.stage video {
  position: absolute;
  width: 100%;
  height: 100%;
}
.stage.state {
  display: grid;
  gap: 4px;
  place-content: center;
  place-items: center;
  aspect-ratio: auto;
  min-height: min(56vw, 440px);
  margin-inline: 0;
  padding: 16px 24px 32px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: linear-gradient(150deg, #011a35, #010e1e);
  color: var(--text-secondary);
  text-align: center;
  text-wrap: balance;
}
.state + hgroup {
  order: -1;
  margin-top: 16px;
}
.state img {
  width: clamp(220px, 30vw, 360px);
  height: auto;
}
.state h2 {
  color: var(--text-primary);
  font-size: 1.75rem;
}

/* The app exists only for phones. */
@media (hover: hover) and (pointer: fine) {
  .button.open-app {
    display: none;
  }
}
@media (min-width: 672px) {
  body {
    padding: 16px 24px 24px;
  }
  header {
    margin-bottom: 16px;
  }
  .stage {
    margin-inline: 0;
    border-radius: 16px;
  }
}
