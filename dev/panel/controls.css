button,
select,
input:not([type='checkbox'], [type='radio']) {
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

button {
  font-family: Onest-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  background: var(--fill);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

button.primary {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--card);
}

a {
  color: inherit;
}

input {
  accent-color: var(--ink);
}

fieldset {
  display: grid;
  gap: 4px;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 4px;
  padding: 0;
}

input[role='switch'] {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, var(--card) 9px, transparent 10px) left /
    24px no-repeat #b9b9c8;
  appearance: none;
  cursor: pointer;
  transition: background-position 0.15s;
}

input[role='switch']:checked {
  background: radial-gradient(circle, var(--gold) 9px, transparent 10px) right /
    24px no-repeat var(--ink);
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--fill);
}

.segments button {
  flex: 1;
  height: 30px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
}

.segments button[aria-pressed='true'] {
  background: var(--card);
  box-shadow: 0 1px 3px #1a1a2e26;
}
