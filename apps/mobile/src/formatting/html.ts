export interface HtmlFragment {
  markup: string;
}

type HtmlValue = HtmlFragment | string | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return value ? value.markup : '';
}

/** Template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): HtmlFragment {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}

/** Wraps `body` in the page that receipts, statements and certificates share. */
export function renderPrintablePage(title: string, body: HtmlFragment): string {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          body {
            font:
              14px/1.4 -apple-system,
              Roboto,
              sans-serif;
            color: #000;
            margin: 24px;
          }
          h1 {
            font-size: 20px;
            margin: 0;
          }
          table {
            width: 100%;
            border-collapse: collapse;
            margin-top: 16px;
          }
          th,
          td {
            padding: 6px 4px;
            border-bottom: 1px solid #ccc;
            text-align: left;
            vertical-align: top;
          }
          .amount {
            text-align: right;
            white-space: nowrap;
            font-variant-numeric: tabular-nums;
          }
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
