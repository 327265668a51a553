/**
 * Renders the iOS and watchOS icons and the launch screen logo. The Android
 * icons are vector drawables in android/app/src/main/res.
 */
import sharp from 'sharp';

const INK = '#252233';
const LIGHT_GRADIENT = ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'];
const APP_ASSETS = 'ios/Farthing/Images.xcassets';
const WATCH_ASSETS = 'ios/FarthingWatch/Assets.xcassets';
const APP_ICON_SIZE_PX = 1024;
const LOGO_SIZE_PT = 96;

/** Fills are SVG paints. `cornerRadius` is on the icon's 96-unit grid. */
interface IconStyle {
  backgroundFill: string;
  markFill: string;
  cornerRadius?: number;
}

const BRAND_STYLE = { backgroundFill: 'url(#tile)', markFill: INK };

function createGradient(id: string, size: number): string {
  const stops = LIGHT_GRADIENT.map(
    (color, index) =>
      `<stop offset="${index / (LIGHT_GRADIENT.length - 1)}" stop-color="${color}"/>`,
  );
  // These points give 30 degrees from the vertical.
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse"
    x1="${0.158 * size}" y1="${1.092 * size}" x2="${0.842 * size}" y2="${-0.092 * size}"
    >${stops.join('')}</linearGradient>`;
}

function renderIcon(
  style: IconStyle,
  sizePx: number,
): ReturnType<typeof sharp> {
  const { backgroundFill, markFill, cornerRadius = 0 } = style;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 96 96">
    <defs>${createGradient('tile', 96)}${createGradient('mark', 24)}</defs>
    <rect width="96" height="96" rx="${cornerRadius}" fill="${backgroundFill}"/>
    <g transform="translate(18 18) scale(2.5)">
      <path d="M12 3a9 9 0 1 0 9 9" fill="none" stroke="${markFill}" stroke-width="3" stroke-linecap="round"/>
      <circle cx="18.4" cy="5.6" r="2.2" fill="${markFill}"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** App Store Connect refuses an app icon that has an alpha channel. */
async function writeAppIcon(style: IconStyle, path: string): Promise<void> {
  await renderIcon(style, APP_ICON_SIZE_PX).removeAlpha().toFile(path);
}

async function generateIcons(): Promise<void> {
  const iconSet = `${APP_ASSETS}/AppIcon.appiconset`;
  await writeAppIcon(BRAND_STYLE, `${iconSet}/icon.png`);
  await writeAppIcon(
    { backgroundFill: '#14121D', markFill: 'url(#mark)' },
    `${iconSet}/icon-dark.png`,
  );
  await writeAppIcon(
    { backgroundFill: '#000000', markFill: '#FFFFFF' },
    `${iconSet}/icon-tinted.png`,
  );
  await writeAppIcon(
    BRAND_STYLE,
    `${WATCH_ASSETS}/AppIcon.appiconset/icon.png`,
  );

  for (const scale of [2, 3]) {
    await renderIcon(
      { ...BRAND_STYLE, cornerRadius: 22 },
      LOGO_SIZE_PT * scale,
    ).toFile(`${APP_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`);
  }
}

generateIcons();
