/*
 * A phone keeps the screens beneath the top one laid out. In a browser the navigator removes them from layout, and a
 * virtualised list that measures zero loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
