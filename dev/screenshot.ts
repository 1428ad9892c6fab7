// Photographs the built app: npm run screenshot -- FOLDER 'ROUTE[@SIZE][@dark][@large][@SCROLL]'…
// SIZE is one of the names below or WIDTHxHEIGHT; SCROLL moves the page down by that many pixels.
import { chromium } from '@playwright/test';

import { launchOptions } from '@/tests/support/chromium';
import { serve } from '@/tests/support/serve';

const SIZES: Record<string, string> = {
  small: '320x568',
  phone: '390x844',
  landscape: '844x390',
  upright: '820x1180',
  tablet: '1180x820',
  desktop: '1440x900',
};

async function main([folder, ...shots]: string[]): Promise<void> {
  const site = await serve();
  const browser = await chromium.launch(launchOptions);
  for (const [i, shot] of shots.entries()) {
    const [route, ...options] = shot.split('@');
    const size = options
      .map((option) => SIZES[option] ?? option)
      .find((option) => /^\d+x\d+$/.test(option));
    const [width, height] = (size ?? SIZES.phone).split('x').map(Number);
    const page = await browser.newPage({
      viewport: { width, height },
      deviceScaleFactor: width < 700 ? 2 : 1,
      colorScheme: options.includes('dark') ? 'dark' : 'light',
      serviceWorkers: 'block',
    });
    page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
    page.on('pageerror', (error) => console.error(error));
    if (options.includes('large')) {
      const session = await page.context().newCDPSession(page);
      await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    }
    await page.goto(site.url + route);
    await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
    await page.evaluate('document.fonts.ready');
    const scroll = Number(options.find((option) => /^\d+$/.test(option)) ?? 0);
    await page.evaluate(
      `for (const view of document.querySelectorAll('div')) if (getComputedStyle(view).overflowY === 'auto') view.scrollTop = ${scroll}`,
    );
    await page.waitForTimeout(900);
    const path = `${folder}/${i + 1}.png`;
    await page.screenshot({ path });
    console.log(path, shot);
    await page.close();
  }
  await browser.close();
  site.close();
}

void main(process.argv.slice(2));
