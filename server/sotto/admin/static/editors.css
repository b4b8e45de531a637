.drop-zone {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px 24px;
  padding: 16px;
  border: 1px dashed var(--control-border);
  border-radius: var(--radius);
  background: var(--ground);
}

.drop-zone.targeted {
  border-color: var(--accent);
  background: var(--warning-tint);
}

.drop-zone > .stack {
  flex: 1 1 220px;
}

.drop-zone label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.media-preview:empty,
.media-preview:empty + * [data-remove],
.upload-status:empty {
  display: none;
}

.media-preview {
  max-width: 100%;
}

.media-preview:has(.audio, .floor) {
  width: 100%;
}

.media-preview :is(img, video) {
  display: block;
  width: auto;
  max-width: min(100%, 280px);
  height: 160px;
  margin-bottom: 6px;
  border-radius: 8px;
  background: var(--night);
  object-fit: contain;
}

.media-preview .floor img {
  width: 100%;
  max-width: none;
  height: 360px;
  padding: 12px;
}

.media-preview audio {
  display: block;
  width: 100%;
  margin-bottom: 6px;
}

.upload-status {
  font-size: 0.875rem;
  font-weight: 500;
}

.reference-choice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px;
  border-radius: var(--radius);
  background: var(--surface);
}

.reference-field .thumbnail {
  width: 40px;
  height: 40px;
  border-radius: 8px;
}

.reference-search {
  position: relative;
}

.reference-search input {
  border-radius: 10px;
}

.reference-options {
  position: absolute;
  z-index: 2;
  inset: calc(100% + 4px) 0 auto;
  max-height: 320px;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: 0 12px 32px rgb(26 18 8 / 16%);
}

.reference-options > * {
  padding: 6px 8px;
}

.reference-options button {
  width: 100%;
  border: 0;
  border-radius: 8px;
  background: none;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.reference-options .badge {
  margin-left: auto;
}

.reference-options button:is(:hover, :focus) {
  background: var(--surface);
}

.stop-order {
  margin-block: -8px;
  padding: 0;
  list-style: none;
}

.stop-order li {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 8px 0;
  background: var(--card);
  cursor: grab;
}

.stop-order li + li {
  border-top: 1px solid var(--border);
}

.stop-order li > .icon {
  margin-right: 8px;
  color: var(--secondary-text);
}

.stop-order .record-link {
  margin-right: auto;
}

.stop-order .dragged {
  opacity: 0.4;
}

.stop-order li:first-child [data-direction='up'],
.stop-order li:last-child [data-direction='down'] {
  opacity: 0.3;
}

details.card summary {
  display: flex;
  align-items: center;
  gap: 12px;
  list-style: none;
  cursor: pointer;
}

details.card summary::-webkit-details-marker {
  display: none;
}

details.card summary .icon {
  margin-left: auto;
  color: var(--secondary-text);
  rotate: 90deg;
}

details.card[open] summary .icon {
  rotate: -90deg;
}

details.card[open] summary {
  margin-bottom: 20px;
}

.quiz-option {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: 16px;
}

.quiz-option .choice {
  margin-top: 27px;
}

.weekday-hours,
.hours-exception {
  display: grid;
  align-items: start;
  gap: 8px;
}

.weekday-hours {
  grid-template-columns: minmax(110px, 1fr) 1fr 1fr;
}

.hours-exception {
  grid-template-columns: 148px 124px 124px minmax(0, 1fr) auto;
}

.hours-rows input {
  padding-inline: 8px;
  font-size: 0.9375rem;
}

.weekday-hours > p {
  padding-top: 10px;
  font-weight: 500;
}

/* The first row's labels serve as column headings. */
.hours-rows > :not(:first-child) label {
  position: absolute;
  clip-path: inset(50%);
}

.hours-rows > :first-child > :not(.field) {
  margin-top: 27px;
}

.artwork-code {
  padding: 10px;
  border-radius: 10px;
  background: var(--surface);
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-align: center;
}

@media (width < 1300px) {
  .hours-exception {
    grid-template-columns: repeat(3, minmax(0, 1fr)) auto;
    padding-bottom: 16px;
  }

  .hours-exception > :nth-child(4) {
    grid-area: 2 / 1 / auto / span 3;
  }
}
