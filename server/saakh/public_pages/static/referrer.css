.earnings h1 {
  font-size: 2rem;
}

.referral h2 {
  margin-bottom: 8px;
}

.timeline {
  padding: 0;
}

.timeline li {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 16px;
}

.timeline li + li {
  border-top: 1px solid var(--border);
}

.step-icon {
  --size: 32px;
  font-size: 13px;
}

.step-title {
  font-weight: 600;
}

/* The button stays in reach below a long list of referrals. */
.repeat-referral {
  position: sticky;
  bottom: 16px;
}
