.floor-plan {
  position: relative;
  border-radius: var(--radius);
  background: var(--night);
  cursor: crosshair;
  user-select: none;
}

.floor-plan img {
  display: block;
  width: 100%;
}

.other-pins span,
.pin-marker {
  position: absolute;
}

.other-pins span {
  width: 9px;
  height: 9px;
  border: 1.5px solid #fff;
  border-radius: 50%;
  background: var(--secondary-text);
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
