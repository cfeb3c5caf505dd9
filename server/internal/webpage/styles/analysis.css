.section-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.section-header h2 {
  flex: none;
}

.teams {
  display: grid;
  grid-template-columns: 1fr auto auto auto 1fr;
  gap: clamp(10px, 2.5vw, 28px);
  align-items: start;
}
.teams .team {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding-top: 4px;
  text-align: center;
}
.teams b {
  font-size: 4rem;
  line-height: 3.75rem;
}
.teams .label {
  color: var(--text-secondary);
  line-height: 4rem;
}
.set-scores {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  justify-content: space-around;
  margin-top: 14px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  text-align: center;
}
.set-scores dd {
  color: var(--text-muted);
  font: 700 1.375rem/1.2 var(--condensed);
}
.set-scores [data-winner='home'] :first-child,
.recap strong {
  color: var(--text-primary);
}
.set-scores [data-winner='away'] :last-child {
  color: var(--away);
}
.recap {
  color: var(--text-secondary);
}
.recap strong {
  font-weight: 600;
}

.rallies {
  gap: 4px;
}
.switch {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  cursor: pointer;
}
.switch input {
  width: 48px;
  height: 28px;
  border-radius: 14px;
  appearance: none;
  background: radial-gradient(circle, #fff 11px, transparent 12px) left / 28px no-repeat
    var(--border-strong);
  cursor: inherit;
}
.switch input:checked {
  background-color: var(--accent-fill);
  background-position: right;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  column-gap: 6px;
}
.chips label {
  position: relative;
  padding-block: 4px;
}
.chips input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: 22px;
  appearance: none;
  cursor: pointer;
}
.chips span {
  display: block;
  padding: 6px 13px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface-elevated);
  color: var(--text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.375rem;
}
.chips :checked + span {
  background: var(--text-primary);
  color: var(--background);
}
.rally-line {
  display: flex;
  height: 48px;
  margin-block: 4px 8px;
  background: linear-gradient(var(--border-strong) 0 0) center / 100% 1px no-repeat;
  cursor: pointer;
}
.rally-line i {
  display: grid;
  flex-basis: 4px;
  align-content: center;
  padding: 5px 1px;
  border-radius: 5px;
}
.rally-line i::before {
  height: 16px;
  border-radius: 2px;
  background: var(--side, var(--border-strong));
  content: '';
}
.rally-line .home {
  align-content: start;
}
.rally-line .away {
  align-content: end;
}
.rally-line [aria-current] {
  outline: 2px solid var(--text-primary);
}
.rally-list {
  position: relative;
  max-height: 20rem;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  overflow-y: auto;
  scrollbar-color: var(--border-strong) transparent;
  scrollbar-width: thin;
}
.rally {
  display: grid;
  width: 100%;
  grid-template-columns: 2rem 2rem 1fr auto;
  align-items: center;
  padding: 8px 10px 8px 8px;
  border: 1px solid transparent;
  border-radius: 12px;
  font-size: 0.9375rem;
  text-align: left;
}
.rally[aria-current] {
  border-color: #2f8cff;
  background: #001f3f;
}
.rally b {
  border-radius: 8px;
  color: var(--text-muted);
  font-size: 1.25rem;
  line-height: 2rem;
  text-align: center;
}
.rally[data-winner='home'] b:nth-child(1) {
  background: var(--accent-fill);
  color: var(--text-primary);
}
.rally[data-winner='away'] b:nth-child(2) {
  background: var(--away);
  color: var(--background);
}
.rally span {
  padding-inline: 10px;
  overflow-wrap: anywhere;
}

.legend {
  display: flex;
  min-width: 0;
  gap: 12px;
}
.legend span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.legend span::before {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--side);
  content: '';
}
.comparisons {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: 16px 32px;
  padding: 16px 16px 20px;
}
.comparison {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 2px;
  align-items: baseline;
  font-size: 1.25rem;
}
.comparison span + b {
  text-align: right;
}
.bar {
  display: flex;
  grid-column: 1 / -1;
  gap: 3px;
}
.bar i {
  height: 5px;
  border-radius: 3px;
  background: var(--side);
}
.bar .away {
  flex: 1;
}

@media (hover: hover) {
  .rally:hover:not([aria-current]) {
    background: var(--surface-elevated);
  }
}
@media (min-width: 1000px) {
  .rally-list {
    max-height: clamp(20rem, 100svh - 260px, 880px);
  }
}
