.museum-banner {
  position: relative;
  display: grid;
  align-content: end;
  min-height: 230px;
  padding: 24px;
  overflow: hidden;
  border-radius: var(--large-radius);
  background: radial-gradient(80% 140% at 100% 0, #3a2812, var(--night));
  color: #fff;
  isolation: isolate;
}

.museum-banner img {
  position: absolute;
  z-index: -1;
  inset: 0 0 0 auto;
  /* A wider box would show only a strip of the picture. */
  width: min(62%, 480px);
  height: 100%;
  object-fit: cover;
  object-position: 50% 25%;
  mask-image: linear-gradient(to right, transparent, #000 50%);
}

.museum-banner .eyebrow {
  color: var(--gold);
}

.museum-banner h2 {
  max-width: 50%;
  font-size: 2rem;
  line-height: 1.2;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 200px), 1fr));
  gap: 20px;
  margin-bottom: 8px;
}

.statistics .card {
  display: grid;
  padding-block: 18px;
}

.attention-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  align-items: start;
  gap: 20px;
}

.attention-heading {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}

.attention-heading h3 {
  flex: 1;
}

.attention-heading .thumbnail {
  width: 40px;
  height: 40px;
}
