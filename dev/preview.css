/* A phone keeps a covered screen laid out. With display: none, its lists would lose their position. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Vendor prefixing applies Tailwind's grey ::placeholder colour to the input itself. */
#root input {
  color: var(--ink);
}
