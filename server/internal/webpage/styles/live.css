.live-badge {
  margin-right: 6px;
  padding: 1px 8px 2px;
  border-radius: 6px;
  background: #d0021b;
  color: var(--text-primary);
}
.live {
  --scrim: #010914e0;
}
.live video:is([data-rotation='90'], [data-rotation='270']) {
  scale: 0.5625;
}
.stage.live.expanded {
  position: fixed;
  z-index: 1;
  inset: 0;
  aspect-ratio: auto;
  margin: 0;
  border-radius: 0;
}
#video-score {
  position: absolute;
  top: 8px;
  left: 8px;
  display: flex;
  max-width: calc(100% - 16px);
  align-items: center;
  border-radius: 6px;
  background: var(--scrim);
  font-size: clamp(0.75rem, 1.4vw, 1rem);
  font-weight: 600;
  white-space: nowrap;
  overflow: clip;
}
#video-score span {
  padding: 0.35em 0.6em;
  border: 0 solid var(--side);
  text-overflow: ellipsis;
  overflow: hidden;
}
#video-score .home {
  border-left-width: 4px;
}
#video-score .away {
  border-right-width: 4px;
}
#video-score b {
  font-size: 1.4em;
}
.stage-notice {
  position: absolute;
  inset: 0;
  width: fit-content;
  max-width: min(80%, 24rem);
  height: fit-content;
  margin: auto;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--scrim);
  font-size: 0.875rem;
  text-align: center;
}
.live-controls {
  position: absolute;
  inset: auto 4px 0;
  display: flex;
}
.live-controls button {
  min-height: 44px;
  padding-inline: 12px;
  border: solid transparent;
  border-width: 6px 4px;
  border-radius: 20px / 22px;
  background: var(--scrim) padding-box;
  font-size: 0.8125rem;
}
#toggle-fullscreen {
  margin-left: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}
tr:last-child {
  border-top: 1px solid var(--border);
}
tr.label th {
  white-space: nowrap;
}
tr:not(.label) td {
  padding-inline: 5px;
  font: 700 1.25rem/1 var(--condensed);
  font-variant-numeric: tabular-nums;
  text-align: center;
}
tr:not(.label) td.points {
  min-width: 3.75rem;
  padding: 4px 0 6px 6px;
  font-size: 3.5rem;
}
th[scope='row'] {
  width: 100%;
}
th .team {
  display: flex;
  align-items: center;
  gap: 10px;
  text-align: left;
}
th .crest {
  font-size: 0.9375rem;
}
.recent-points {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 6px;
  padding: 0;
  list-style: none;
}
.recent-points li {
  padding: 6px 4px;
  border-radius: 10px;
  background: var(--surface-elevated);
  font: 700 1.25rem/1.2 var(--condensed);
  text-align: center;
}
.recent-points small {
  color: var(--side);
  font-weight: 700;
  letter-spacing: 1px;
}
.recent-points abbr {
  text-decoration: none;
}
.recent-points li:last-child,
.recent-points li:last-child small {
  background: var(--side-fill);
  color: var(--side-text);
}
