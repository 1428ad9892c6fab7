<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>反例镜</title>
    <meta name="description" content="放大来看，直觉错在哪里：可以动手的实分析反例。" />
    <meta name="theme-color" content="#14213F" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f3ee;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #7f838d80 transparent;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e121c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>反例镜需要启用 JavaScript。</noscript>
    <div id="root"></div>
  </body>
</html>
