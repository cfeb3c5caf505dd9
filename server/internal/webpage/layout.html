<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#062b57" />
    <meta property="og:site_name" content="Rallyline" />
    <meta property="og:title" content="{{template `title` .}}" />
    <title>{{template `title` .}} · Rallyline</title>
    <link rel="icon" href="/assets/logo.svg" />
    <style>
      @font-face {
        font-family: Barlow;
        font-weight: 500;
        font-display: swap;
        src: url('/assets/Barlow_500Medium.ttf');
      }
      @font-face {
        font-family: Barlow;
        font-weight: 600;
        font-display: swap;
        src: url('/assets/Barlow_600SemiBold.ttf');
      }
      @font-face {
        font-family: 'Barlow Condensed';
        font-weight: 700;
        font-display: swap;
        src: url('/assets/BarlowCondensed_700Bold.ttf');
      }
      @font-face {
        font-family: 'Barlow Condensed';
        font-weight: 800;
        font-style: italic;
        font-display: swap;
        src: url('/assets/BarlowCondensed_800ExtraBold_Italic.ttf');
      }
      :root {
        --background: #010914;
        --surface: #0a1424;
        --border: #1a2d45;
        --border-strong: #566f8f;
        --text-primary: #ffffff;
        --text-secondary: #c5d0dc;
        --text-muted: #8da0b8;
        --accent-fill: #1769e0;
        --accent-text: #7fb6ff;
        --condensed: 'Barlow Condensed', sans-serif;
        color-scheme: dark;
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        min-height: 100dvh;
        padding: 20px 16px 32px;
        background: linear-gradient(#062b57, #011a35 150px, var(--background) 300px);
        color: var(--text-primary);
        font-family: Barlow, sans-serif;
        font-weight: 500;
        line-height: 1.4;
      }
      .wordmark {
        display: flex;
        align-items: baseline;
        justify-content: center;
        font: italic 800 28px/1 var(--condensed);
      }
      h1 {
        font: 700 2.5rem/1.05 var(--condensed);
      }
      .label {
        color: var(--text-muted);
        font: 700 0.8125rem/1.25 var(--condensed);
        letter-spacing: 1px;
        text-transform: uppercase;
      }
      .card {
        padding: 12px 16px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--surface);
      }
      .button {
        display: grid;
        min-height: 52px;
        padding: 0 16px;
        place-items: center;
        border-radius: 12px;
        background: var(--accent-fill);
        color: inherit;
        font-size: 1.0625rem;
        font-weight: 600;
        text-decoration: none;
      }
      .button.secondary {
        border: 1px solid var(--border-strong);
        background: none;
        color: var(--accent-text);
      }
      .button:active {
        opacity: 0.8;
      }
    </style>
    {{template `head` .}}
  </head>
  <body>
    <header>
      <div class="wordmark" role="img" aria-label="Rallyline">
        <img src="/assets/logo.svg" width="30" height="30" alt="" />ALLYLINE
      </div>
      {{block `headerAction` .}}{{end}}
    </header>
    <main>{{template `content` .}}</main>
    {{block `footer` .}}{{end}}
  </body>
</html>
