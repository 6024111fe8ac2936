html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  background: var(--ground);
}
#root {
  display: flex;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 1ms !important;
    transition-duration: 1ms !important;
  }
}
input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

/* A screen's title takes the focus only as a starting point. */
:is(h1, h2):focus-visible {
  outline: none;
}
