.floor-ground {
  padding: 32px 16px 16px;
  border-radius: var(--radius);
  background: var(--night);
}

/* It has exactly the image's size, because positions are fractions of the image. */
.floor-plan {
  position: relative;
  width: fit-content;
  margin-inline: auto;
  cursor: crosshair;
  user-select: none;
}

.floor-plan img {
  display: block;
  max-height: 600px;
}

.other-pins span,
.pin-marker {
  position: absolute;
}

.other-pins span {
  width: 12px;
  height: 12px;
  border: 1.5px solid #fff;
  border-radius: 50%;
  background: var(--night);
  translate: -50% -50%;
}

/* A square with three round corners, turned so that the fourth points at the position. */
.pin-marker {
  width: 28px;
  height: 28px;
  border: 2px solid #fff;
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(#fff 4px, var(--burgundy) 5px);
  box-shadow: 0 0 8px rgb(0 0 0 / 50%);
  pointer-events: none;
  rotate: -45deg;
  transform-origin: 0 100%;
  translate: 0 -100%;
}
