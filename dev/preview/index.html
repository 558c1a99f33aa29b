<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Starwake</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #ffffff;
      }
      #root {
        display: flex;
      }

      /* A phone draws neither scroll bars nor a focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      /* On a phone, text can shrink below its longest word. */
      :where([dir], input) {
        min-width: 0;
      }

      /* A phone breaks a line after the slash of owner/name. Chromium does not. */
      [style*='line-clamp'] > span::before {
        content: '\200B' / '';
      }

      /* On a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }

      /* A covered screen keeps its size, as on a phone. Without one, FlashList mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* Chromium resolves system-ui before any font face that a page can define. */
      [style*='system-ui'] {
        font-family: Inter, system-ui !important;
      }

      body.desktop {
        background: #e5e7eb;
      }
      .desktop iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        margin: auto;
        border: 10px solid #111827;
        border-radius: 32px;
        box-shadow: 0 16px 48px #00000040;
      }

      @media (prefers-color-scheme: dark) {
        body {
          background: #1d2530;
        }
        body.desktop {
          background: #374151;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      window.STARWAKE_CONFIG = __CONFIG__;

      // Substitutes Inter, where it is installed, in the system font stacks of
      // react-native-web and Paper. It is close to the phones' system fonts.
      function registerSystemFont() {
        const styles = {
          400: 'Regular',
          500: 'Medium',
          600: 'SemiBold',
          700: 'Bold',
        };
        for (const family of ['-apple-system', 'Roboto']) {
          for (const [weight, style] of Object.entries(styles)) {
            const source = `local('Inter-${style}')`;
            const face = new FontFace(family, source, {weight});
            document.fonts.add(face);
            // A phone's system font is loaded before the app starts.
            face.load().catch(() => document.fonts.delete(face));
          }
        }
      }

      // An iframe has its own viewport, so the app measures a phone-size window.
      function showPhoneFrame() {
        const frame = document.createElement('iframe');
        frame.title = 'Starwake';
        frame.src = location.href;
        document.body.className = 'desktop';
        document.getElementById('root').append(frame);
        Object.defineProperty(window, 'starwakeDev', {
          get: () => frame.contentWindow.starwakeDev,
        });
      }

      function loadApp() {
        const script = document.createElement('script');
        script.src = __BUNDLE_URL__;
        script.onerror = () => {
          document.body.textContent = `The bundle failed to build. Open ${script.src} for the error.`;
        };
        document.body.append(script);
      }

      if (window === window.top && window.innerWidth > 600) {
        showPhoneFrame();
      } else {
        registerSystemFont();
        loadApp();
      }
    </script>
  </body>
</html>
