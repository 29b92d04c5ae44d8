<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f4f6f9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f172a" media="(prefers-color-scheme: dark)" />
    <title>Bore Log Field</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="./fonts/Inter-Regular.woff2" as="font" crossorigin />
    <link rel="preload" href="./fonts/Inter-SemiBold.woff2" as="font" crossorigin />
    <link rel="preload" href="./fonts/Inter-Bold.woff2" as="font" crossorigin />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root">
      <main class="page-notice" role="status">
        <img src="/icon.svg" alt="" width="64" height="64" />
        <h1>Bore Log Field</h1>
        <p>Opening…</p>
        <noscript>Turn on JavaScript to use this app.</noscript>
      </main>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
