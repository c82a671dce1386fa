import { t } from '../words.js';
import { html } from './html.js';

export const page = (content) =>
  html`<!doctype html>
    <html lang="en" data-unreachable="${t('unreachable')}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('title')}</title>
        <script src="portal.js"></script>
        <link rel="stylesheet" href="theme.css" />
        <link rel="stylesheet" href="portal.css" />
      </head>
      <body>
        <header>
          <p class="wordmark">${t('wordmark.lead')} <b>${t('wordmark.accent')}</b></p>
          <p class="tagline">${t('title')}</p>
        </header>
        <main class="stack">${content}</main>
        <dialog aria-labelledby="question">
          <form method="dialog" class="stack">
            <p id="question"></p>
            <button value="confirm" class="primary">${t('confirm')}</button>
            <button autofocus>${t('goBack')}</button>
          </form>
        </dialog>
      </body>
    </html>`.toString();

export const refusalPage = (message) => page(html`<h1 class="card notice">${message}</h1>`);
