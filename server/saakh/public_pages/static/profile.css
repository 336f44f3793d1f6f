.profile-hero,
.profile {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 560px;
  margin-inline: auto;
}

.profile-hero {
  --size: 88px;
  --empty-star: #ffffff4d;
  align-items: center;
  gap: 12px;
  padding-inline: 16px;
  text-align: center;
}

.profile-heading {
  max-width: 100%;
}

.profile-heading h1 {
  font-size: 1.625rem;
}

.profile-rating {
  margin-top: 4px;
  font-weight: 600;
}

.profile-actions,
.profile-actions > div {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
}

.pill,
.social-link {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  border-radius: 22px;
}

.pill {
  padding-inline: 16px;
  background: var(--surface);
  color: var(--navy);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}

.social-link {
  background: #ffffff2e;
  color: inherit;
  font-size: 16px;
}

.profile {
  gap: 20px;
}

.multiline {
  white-space: pre-line;
}

.awards {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.awards li {
  padding: 4px 10px;
  border-radius: 14px;
  font-size: 0.75rem;
  font-weight: 600;
}

.breakdown {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 20px;
}

.breakdown ul {
  flex: 1 1 11em;
}

.breakdown strong {
  display: block;
  padding-inline: 8px;
  color: var(--text);
  font-size: 2rem;
  line-height: 1.2;
}

.breakdown li {
  display: grid;
  grid-template-columns: 3em 1fr minmax(2em, max-content);
  align-items: center;
  gap: 8px;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--border);
}

progress::-webkit-progress-value {
  background: var(--star);
}

progress::-moz-progress-bar {
  background: var(--star);
}

.endorsement {
  --size: 38px;
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 10px;
}

.endorsement h3 {
  font-size: inherit;
  font-weight: 600;
  line-height: 1.3;
}

.endorsement .multiline {
  grid-column: 1 / -1;
}

.stars {
  display: inline-block;
  width: 85px;
  height: 17px;
  background: linear-gradient(
    to right,
    var(--star) var(--fill, 100%),
    var(--empty-star, #d1d5db) 0
  );
  -webkit-mask: url('star.svg') 0 0 / 17px;
  mask: url('star.svg') 0 0 / 17px;
  forced-color-adjust: none;
  vertical-align: -3px;
}

.stars[data-rating='1'] {
  --fill: 20%;
}

.stars[data-rating='2'] {
  --fill: 40%;
}

.stars[data-rating='3'] {
  --fill: 60%;
}

.stars[data-rating='4'] {
  --fill: 80%;
}

@media (min-width: 960px) {
  .profile-hero,
  .profile {
    flex-direction: row;
    gap: 24px;
    max-width: 1040px;
  }

  .profile-hero {
    --size: 128px;
    padding-block: 24px;
    text-align: left;
  }

  .profile-heading {
    flex: 1;
    font-size: 1rem;
  }

  .profile-heading h1 {
    font-size: 2rem;
  }

  .profile {
    align-items: start;
  }

  .profile-summary {
    flex: 0 0 340px;
  }

  .endorsements {
    flex: 1;
  }
}
