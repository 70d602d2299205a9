.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}

.buttons {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

button:not(.map-marker),
select {
  padding: 7px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font: 12px Poppins-Medium;
  cursor: pointer;

  &:hover {
    filter: brightness(0.96);
  }

  &:disabled {
    opacity: 0.5;
    cursor: progress;
  }
}

.people {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;

  button[aria-pressed] {
    display: grid;
    padding: 8px 10px;
    background: var(--neutral);
    color: inherit;
    font-size: 13px;
    text-align: left;
  }

  button[aria-pressed='true'] {
    background: var(--primary-tint);
    box-shadow: inset 0 0 0 1.5px var(--primary);
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--neutral);

  button[aria-checked] {
    padding: 2px 8px;
    background: none;
    color: var(--secondary-text);
    white-space: nowrap;
  }

  button[aria-checked='true'] {
    background: var(--primary);
    color: white;
  }
}

input[type='text'] {
  flex: 1;
  min-width: 0;
  padding: 5px 8px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  font: inherit;
}

input[role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, white 8px, transparent 9px) left / 22px
    no-repeat var(--outline);
  transition: background 150ms;
  appearance: none;
  cursor: pointer;

  &:checked {
    background-color: var(--primary);
    background-position: right;
  }
}
