<!doctype html>
<html lang="zh-CN">
  <head>
    <!-- vite.config.mts adds the base address and the content security policy. -->
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>离线法条</title>
    <meta name="referrer" content="no-referrer" />
    <meta
      name="theme-color"
      content="#15130F"
      media="(prefers-color-scheme: dark)"
    />
    <meta name="theme-color" content="#F7F4EE" />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <noscript
      >离线法条需要 JavaScript。请在浏览器设置中开启后重新打开。</noscript
    >
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
