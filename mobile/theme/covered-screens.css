/*
 * In a browser the router takes a covered screen out of the layout. Its list would then measure every row as empty,
 * mount them all and lose its place, so the screen stays laid out and is only hidden. Phones ignore this file.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  /* `content-visibility` is quicker, but Chromium at times measures a new row under it as empty. */
  visibility: hidden;
}
