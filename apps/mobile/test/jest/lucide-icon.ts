// Replaces every Lucide icon with one host element. A real one renders about eight components.
export default 'LucideIcon';
