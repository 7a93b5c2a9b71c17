import type {IconName} from '../../components/content/Icon';

/** The first match wins, so "Headphones" precedes "Phone". */
const ICONS_BY_PATTERN: [RegExp, IconName][] = [
  [/laptop|book/i, 'laptop'],
  [/server|storage|\bnas\b/i, 'server-outline'],
  [/print|plotter|copier/i, 'printer-outline'],
  [/monitor|display|screen|\btvs?\b/i, 'monitor'],
  [/headset|headphone|audio/i, 'headset'],
  [/phone|mobile/i, 'cellphone'],
  [/tablet|ipad/i, 'tablet'],
  [/access point|wi-?fi|wlan/i, 'access-point'],
  [/network|switch|router|firewall/i, 'lan'],
  [/desktop|workstation|computer|\bpcs?\b/i, 'desktop-tower-monitor'],
  [/scanner/i, 'barcode-scan'],
  [/\bups\b|power|batter/i, 'battery-charging-outline'],
  [/camera/i, 'camera-outline'],
  [/projector/i, 'projector'],
];

/** Asset types are free text, so the icon follows the words in the type's name. */
export function getAssetIcon(typeName = ''): IconName {
  return (
    ICONS_BY_PATTERN.find(([pattern]) => pattern.test(typeName))?.[1] ??
    'devices'
  );
}
