import { html } from './html';

/** Black on white only, so that a fax or a photocopy loses nothing. */
export const STYLE = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: #000;
    font: 11px/1.3 Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  .page {
    width: 720px;
    max-width: 100%;
  }
  .page + .page {
    page-break-before: always;
  }
  @media screen {
    body {
      width: 752px;
      background: #888;
    }
    .page {
      width: 752px;
      margin-bottom: 12px;
      padding: 20px 16px;
      background: #fff;
    }
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    padding-bottom: 6px;
  }
  h1 {
    margin: 0;
    font-size: 19px;
  }
  header b {
    font-size: 16px;
  }
  h2 {
    margin: 8px 0 2px;
    font-size: 12px;
    page-break-after: avoid;
  }
  p {
    margin: 4px 0;
  }
  p.tight {
    margin: 2px 0 0;
  }
  .boxes {
    border: 1px solid #000;
    border-bottom: 0;
  }
  .row {
    display: flex;
    border-bottom: 1px solid #000;
  }
  .box {
    padding: 1px 6px 2px;
  }
  .box + .box {
    border-left: 1px solid #000;
  }
  .box small,
  th {
    font-size: 8.5px;
    font-weight: normal;
    text-transform: uppercase;
  }
  .box b {
    display: block;
    min-height: 16px;
    font-size: 12px;
  }
  .box img {
    display: block;
    max-width: 240px;
    max-height: 48px;
    margin: 2px 0;
  }
  svg {
    display: block;
    width: 100%;
    margin-top: 8px;
  }
  svg + h2 {
    margin-top: -10px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th {
    border-bottom: 1px solid #000;
    text-align: left;
  }
  th,
  td {
    padding: 1px 6px 1px 0;
    vertical-align: top;
  }
  td {
    border-bottom: 1px solid #aaa;
  }
  tr,
  .row,
  .together {
    page-break-inside: avoid;
  }
  .notice {
    margin: 6px 0;
    padding: 5px 8px;
    border: 2px solid #000;
  }
  .cover {
    font-size: 26px;
  }
  .cover h1 {
    font-size: 44px;
  }
  .cover p {
    margin: 22px 0;
  }
  .cover .box {
    padding: 8px 14px;
  }
  .cover .box small {
    font-size: 20px;
  }
  .cover .box b {
    font-size: 28px;
  }
  .cover .notice {
    padding: 14px;
  }
</style>`;
