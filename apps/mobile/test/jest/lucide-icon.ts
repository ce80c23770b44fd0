import { createElement } from 'react';

/** Replaces every Lucide icon with one host element. A real one renders about eight components. */
export default function LucideIcon(props: object) {
  return createElement('LucideIcon', props);
}
