.offer {
  margin-top: 16px;
}

.rewards {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 12px;
}

.rewards li {
  flex: 1 1 8rem;
  padding: 10px 14px;
  border-radius: 12px;
  background: #0000003d;
  font-size: 0.8125rem;
}

.rewards strong {
  display: block;
  font-size: 1.25rem;
  line-height: 1.3;
}

.alert {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}

.alert .icon {
  margin-top: 0.15em;
}

.alert a {
  color: inherit;
}

fieldset {
  border: 0;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  color: #374151;
  font-size: 0.8125rem;
  font-weight: 600;
}

.field input,
.field textarea {
  width: 100%;
  min-height: 54px;
  padding: 14px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a focused control whose text is under 16px. */
  font-size: 1rem;
  scroll-margin-top: 48px;
}

.field textarea {
  resize: vertical;
}

.field :focus {
  border-color: var(--link);
  outline: 2px solid var(--accent);
  outline-offset: 0;
}

.field [aria-invalid] {
  border-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}

.rating-input {
  --star-size: 50px;
  display: flex;
  justify-content: center;
  margin-top: 12px;
}

.rating-input + .field-error {
  text-align: center;
}

/* Each transparent radio button covers the star that follows it. */
.rating-input input {
  position: relative;
  flex: none;
  width: var(--star-size);
  height: var(--star-size);
  margin-right: calc(-1 * var(--star-size));
  opacity: 0;
  cursor: pointer;
}

.rating-input .icon {
  width: var(--star-size);
  height: var(--star-size);
  padding: 2px;
  border-radius: 10px;
  fill: var(--star);
  stroke: #d97706;
  stroke-width: 0.75;
  pointer-events: none;
}

.rating-input :indeterminate + .icon,
.rating-input :checked ~ input + .icon {
  fill: var(--background);
  stroke: var(--control-border);
}

.rating-input :focus-visible + .icon {
  outline: 2px solid var(--navy);
}

.button[aria-disabled]::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .button[aria-disabled]::before {
    animation: spin 0.8s linear infinite;
  }

  .rating-input .icon {
    transition: transform 0.1s;
  }

  .rating-input :active + .icon {
    transform: scale(0.88);
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
