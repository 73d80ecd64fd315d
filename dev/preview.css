/*
 * On a phone, a covered screen keeps its layout. In a browser React Navigation hides it with
 * "display: none", where FlashList measures rows of height 0 and then mounts all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
