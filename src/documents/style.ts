import { html } from './html';

/** Black on white only, so that a fax or a photocopy loses nothing. */
export const STYLE = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: #000;
    font: 11px/14px Helvetica, Arial, sans-serif;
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
    height: 30px;
    line-height: 24px;
    white-space: nowrap;
  }
  h1 {
    margin: 0;
    font-size: 19px;
  }
  header b {
    font-size: 15px;
  }
  h2 {
    margin: 0;
    padding: 6px 0 1px;
    font-size: 12px;
    line-height: 16px;
  }
  p {
    margin: 3px 0 0;
  }
  .notice {
    margin: 4px 0 0;
    padding: 5px 8px;
    border: 2px solid #000;
    font-weight: bold;
  }
  .boxes {
    display: flex;
    border: 1px solid #000;
  }
  .boxes + .boxes {
    border-top: 0;
  }
  .boxes div {
    padding: 1px 6px 2px;
  }
  .boxes div + div {
    border-left: 1px solid #000;
  }
  .boxes small {
    display: block;
    font-size: 8.5px;
    line-height: 12px;
    text-transform: uppercase;
  }
  .boxes b {
    display: block;
    min-height: 15px;
    font-size: 12px;
    line-height: 15px;
  }
  .boxes img {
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
  .line {
    display: flex;
    border-bottom: 1px solid #aaa;
  }
  .line span {
    padding-right: 6px;
  }
  .line.head {
    border-color: #000;
    font-size: 8.5px;
  }
  .line.bold {
    font-weight: bold;
  }
  .boxes,
  .line {
    page-break-inside: avoid;
  }
</style>`;
