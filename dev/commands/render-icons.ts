import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "@/dev/chromium";

interface IconVariant {
  fileName: string;
  color: string;
  /** A CSS background. The image is transparent without one. */
  background?: string;
  /** The mark's share of the image's width. */
  scale: number;
}

const IMAGE_DIRECTORY = "assets/images";
const IMAGE_SIZE = 1024;
const ACCENT = "#3B5BEB";
/** Android's launcher masks keep only a central circle, 66 of 108 dp wide. */
const ADAPTIVE_SCALE = 0.52;

const VARIANTS: IconVariant[] = [
  {
    fileName: "icon.png",
    color: "#FFFFFF",
    background: `linear-gradient(#4F6EF7, ${ACCENT} 45%, #2B46C9)`,
    scale: 0.82,
  },
  { fileName: "adaptive-icon-foreground.png", color: "#FFFFFF", scale: ADAPTIVE_SCALE },
  { fileName: "adaptive-icon-monochrome.png", color: "#000000", scale: ADAPTIVE_SCALE },
  { fileName: "splash-light.png", color: ACCENT, scale: 1 },
  { fileName: "splash-dark.png", color: "#FFFFFF", scale: 1 },
];

function createPage(markSvg: string, { color, background = "none", scale }: IconVariant): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body { color: ${color}; background: ${background}; }
      svg { width: ${IMAGE_SIZE * scale}px; }
    </style>
    ${markSvg}`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const variant of VARIANTS) {
      const imagePath = path.join(IMAGE_DIRECTORY, variant.fileName);
      await page.setContent(createPage(markSvg, variant));
      await page.screenshot({ path: imagePath, omitBackground: true });
      console.log(imagePath);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
