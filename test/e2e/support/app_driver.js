const READY_TIMEOUT_MS = 30_000;

/** Controls the app in the browser preview, through `window.starwakeDev`. */
class AppDriver {
  isOffline = false;
  postLaunchDelayMs = 0;
  #isPro = false;
  #standInScript = null;

  constructor(page, previewUrl) {
    this.page = page;
    this.previewUrl = previewUrl;
  }

  /** Launches the app: signed in if `token` is given, with Pro if `isPro`. */
  async open({token, isPro = false, colorScheme = 'light'} = {}) {
    this.#isPro = isPro;
    await this.page.emulateMedia({colorScheme});
    await this.#setInitialValues({token});
    await this.#load(() => this.page.goto(this.previewUrl));
    await this.#setInitialValues();
  }

  /** Launches the app again, with only what it has stored. */
  async restart() {
    await this.#load(() => this.page.reload());
  }

  async navigate(name, params) {
    await this.page.evaluate(
      args => window.starwakeDev.navigate(...args),
      [name, params],
    );
  }

  /** Cuts or restores the feed and GitHub. The app can still restart. */
  async setOffline(isOffline) {
    this.isOffline = isOffline;
    await this.#setInitialValues();
    await this.page.evaluate(
      isOnline => window.starwakeDev?.services.network.setOnline(isOnline),
      !isOffline,
    );
  }

  /** Sets the values that the stand-ins start with on the next page load. */
  async #setInitialValues({token} = {}) {
    await this.#standInScript?.dispose();
    this.#standInScript = await this.page.addInitScript(
      values => {
        window.STARWAKE_STAND_INS = values;
      },
      {token, isPro: this.#isPro, isOnline: !this.isOffline},
    );
  }

  /** Waits until the app is ready, and fails at once if it throws instead. */
  async #load(navigatePage) {
    let rejectLoad;
    const pageError = new Promise((resolve, reject) => {
      rejectLoad = reject;
    });
    this.page.once('pageerror', rejectLoad);
    const ready = navigatePage().then(() =>
      this.page.waitForFunction(() => Boolean(window.starwakeDev), null, {
        timeout: READY_TIMEOUT_MS,
      }),
    );
    try {
      await Promise.race([ready, pageError]);
    } finally {
      this.page.off('pageerror', rejectLoad);
    }
    await this.page.waitForTimeout(this.postLaunchDelayMs);
  }
}

module.exports = {AppDriver};
