import { useWindowClass } from './window-class';

export function useTextScale(): number {
  return useWindowClass().textScale;
}
