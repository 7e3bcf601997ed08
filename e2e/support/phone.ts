import { expect } from '@playwright/test';

const SETTLE_DELAY_MS = 450;
/** EXTRA_SCREEN_SIZES is a list such as "320x568,430x932". */
const EXTRA_SIZES = process.env.EXTRA_SCREEN_SIZES?.split(',') ?? [];

function getSafeAreaInsets(screenHeight) {
  return screenHeight > 700 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

/** The app in one browser context, which stands for one phone. */
export class Phone {
  private isOffline = false;

  private constructor(
    readonly page,
    private readonly backend,
    private readonly devToolsSession,
  ) {}

  static async connect(page, backend) {
    await page.context().addInitScript((apiUrl) => {
      if (location.protocol === 'http:') localStorage.setItem('preview.apiUrl', apiUrl);
    }, backend.apiUrl);
    const session = await page.context().newCDPSession(page);
    const phone = new Phone(page, backend, session);
    await phone.setScreenSize(page.viewportSize());
    return phone;
  }

  async setScreenSize(size) {
    await this.page.setViewportSize(size);
    await this.devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: getSafeAreaInsets(size.height),
    });
  }

  /** Opens `path` signed in as the seeded account for `role`, without the Sign in screen. */
  async openAs(role, path) {
    const { user, ...tokens } = await this.backend.logIn(role);
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      ([storedUser, storedTokens]) => {
        const session = { state: { user: storedUser, hasExpired: false }, version: 1 };
        localStorage.setItem('chhavi.session', JSON.stringify(session));
        localStorage.setItem('preview.tokens', JSON.stringify(storedTokens));
      },
      [user, { ...tokens, userId: user.id }],
    );
    await this.page.goto(path);
  }

  /** Cuts or restores the API. The app itself still loads, so a reload is an offline restart. */
  async setOffline(isOffline) {
    if (isOffline === this.isOffline) return;
    this.isOffline = isOffline;
    // Unlike `page.route`, this leaves the HTTP cache on, which stands for the phone's image cache.
    await this.devToolsSession.send('Network.enable');
    await this.devToolsSession.send('Network.emulateNetworkConditionsByRule', {
      offline: isOffline,
      matchedNetworkConditions: isOffline
        ? [
            {
              urlPattern: `${this.backend.apiUrl}/*`,
              offline: true,
              latency: 0,
              downloadThroughput: -1,
              uploadThroughput: -1,
            },
          ]
        : [],
    });
    await this.page.evaluate((isOnline) => {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    }, !isOffline);
  }

  /** Leaves matching API requests unanswered, to show a loading or submitting state. */
  async stallRequests(pathPattern) {
    await this.page.route(`${this.backend.apiUrl}${pathPattern}`, () => undefined);
  }

  /** Answers matching API requests with problem details. */
  async failRequests(
    pathPattern,
    status = 500,
    detail = 'Something went wrong on our side. Please try again.',
  ) {
    await this.page.route(`${this.backend.apiUrl}${pathPattern}`, (route) =>
      route.fulfill({
        status,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { title: 'Problem', status, detail },
      }),
    );
  }

  /** Waits until the persisted query cache contains `text`. */
  async waitForSavedData(text) {
    await expect
      .poll(() => this.page.evaluate(() => localStorage.getItem('chhavi.query-cache') ?? ''))
      .toContain(text);
  }

  /** Screens lower in the stack stay in the page, so this matches visible text only. */
  getText(text, options = {}) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getInput(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async pressButton(name) {
    await this.page.getByRole('button', { name, exact: typeof name === 'string' }).click();
  }

  async selectOption(name) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Scrolls whatever is under the middle of the screen; a positive `distance` moves down. */
  async scrollBy(distance) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  async selectTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Waits for `text`, then captures the screen with that text scrolled into view at each size. */
  async captureWhenVisible(text, name) {
    const anchor = this.getText(text).first();
    await expect(anchor).toBeVisible();
    await this.captureScreen(name, anchor);
  }

  /**
   * Saves output/screenshots/`name`.png, and `name`@WIDTHxHEIGHT.png for each extra size. The
   * `anchor` locator is scrolled into view before each.
   */
  async captureScreen(name, anchor = undefined) {
    await this.saveScreenshot(name, anchor);
    const originalSize = this.page.viewportSize();
    for (const size of EXTRA_SIZES) {
      const [width, height] = size.split('x').map(Number);
      await this.setScreenSize({ width, height });
      await this.saveScreenshot(`${name}@${size}`, anchor);
    }
    await this.setScreenSize(originalSize);
  }

  private async saveScreenshot(name, anchor) {
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await anchor?.scrollIntoViewIfNeeded();
    await this.page.evaluate(() =>
      Promise.race([
        Promise.allSettled(
          [...document.images].filter((image) => !image.complete).map((image) => image.decode()),
        ),
        new Promise((resolve) => setTimeout(resolve, 2000)),
      ]),
    );
    await this.page.screenshot({ path: `output/screenshots/${name}.png`, animations: 'disabled' });
  }
}
