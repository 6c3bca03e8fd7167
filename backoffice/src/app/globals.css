@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    color-scheme: light dark;
    accent-color: var(--primary);
    /* Keeps a focused field clear of the pinned header and save bar. */
    scroll-padding-block: 6rem;
  }
  * {
    @apply border-line;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}

@layer components {
  .control {
    @apply h-11 w-full min-w-0 rounded-lg border bg-surface px-3 text-base text-ink placeholder:text-muted focus-visible:outline-offset-0 disabled:opacity-50 aria-[invalid=true]:border-danger sm:text-sm;
    border-color: color-mix(in srgb, var(--muted) 70%, var(--surface));
  }
  .text-link {
    @apply font-semibold underline-offset-2 hover:underline;
  }
}
