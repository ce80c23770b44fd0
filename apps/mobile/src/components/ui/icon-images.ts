/**
 * The Lucide icons of the tabs and their lists, which `npm run make:artwork` renders to images.
 * An image mounts several times faster than an SVG, but it is an outline only, and sharp only up to 30 pt.
 */
export const ICON_IMAGES = {
  'alarm-clock': () => require('../../../assets/images/icons/alarm-clock.png'),
  'arrow-left': () => require('../../../assets/images/icons/arrow-left.png'),
  award: () => require('../../../assets/images/icons/award.png'),
  'chart-column': () => require('../../../assets/images/icons/chart-column.png'),
  check: () => require('../../../assets/images/icons/check.png'),
  'chevron-left': () => require('../../../assets/images/icons/chevron-left.png'),
  'chevron-right': () => require('../../../assets/images/icons/chevron-right.png'),
  'circle-check': () => require('../../../assets/images/icons/circle-check.png'),
  download: () => require('../../../assets/images/icons/download.png'),
  dumbbell: () => require('../../../assets/images/icons/dumbbell.png'),
  flame: () => require('../../../assets/images/icons/flame.png'),
  globe: () => require('../../../assets/images/icons/globe.png'),
  house: () => require('../../../assets/images/icons/house.png'),
  infinity: () => require('../../../assets/images/icons/infinity.png'),
  lock: () => require('../../../assets/images/icons/lock.png'),
  'lock-open': () => require('../../../assets/images/icons/lock-open.png'),
  settings: () => require('../../../assets/images/icons/settings.png'),
  snail: () => require('../../../assets/images/icons/snail.png'),
  timer: () => require('../../../assets/images/icons/timer.png'),
  trash: () => require('../../../assets/images/icons/trash.png'),
  upload: () => require('../../../assets/images/icons/upload.png'),
  vibrate: () => require('../../../assets/images/icons/vibrate.png'),
  'volume-2': () => require('../../../assets/images/icons/volume-2.png'),
} satisfies Record<string, () => number>;
