import { createHash } from 'node:crypto';
import { BRAND_NAME, type Language } from '@scooter/core';
import type { FastifyReply } from 'fastify';
import { Html, html } from './html';
import { STYLE } from './style';

export interface PublicPage {
  language: Language;
  title: string;
  content: Html;
}

const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');
const POLICY = `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'; frame-ancestors 'self'`;

/** A whole page in the brand's look, which runs no script and loads nothing. */
export function sendPage(reply: FastifyReply, { language, title, content }: PublicPage): string {
  void reply.header('content-security-policy', POLICY);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${BRAND_NAME}</title>
        ${new Html(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <p class="brand">${BRAND_NAME}</p>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
