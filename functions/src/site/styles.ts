import { html } from './html';

/** The app's color tokens. The pages load no font, script or image, so a visit reaches nobody else. */
export const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f6f4ef;
    --surface: #ffffff;
    --border: #e3dfd5;
    --text: #171a26;
    --text-muted: #585d6e;
    --primary: #0f3460;
    --on-primary: #ffffff;
    --accent-text: #755808;
    --accent-muted: #fbf4dd;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0d1020;
      --surface: #191d31;
      --border: #2c324e;
      --text: #f3f1ea;
      --text-muted: #a9aec2;
      --primary: #e2c25a;
      --on-primary: #1a1a2e;
      --accent-text: #e8cb6b;
      --accent-muted: #2e2a1c;
    }
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      1.0625rem/1.6 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: break-word;
  }
  header {
    padding: 36px 20px 64px;
    background: linear-gradient(160deg, #1a1a2e, #16213e, #0f3460);
    color: #ffffff;
    text-align: center;
  }
  header p {
    margin: 4px 0 0;
    color: #e8cb6b;
    font-size: 0.8125rem;
    font-weight: 600;
    letter-spacing: 0.2em;
    text-transform: uppercase;
  }
  h1,
  h2 {
    font-family: Lora, Georgia, serif;
    font-weight: 600;
    line-height: 1.25;
  }
  h1 {
    margin: 8px 0 0;
    font-size: 1.875rem;
  }
  h2 {
    margin: 28px 0 8px;
    font-size: 1.25rem;
  }
  main {
    box-sizing: border-box;
    width: min(100% - 32px, 42rem);
    margin: -36px auto 0;
    padding: 8px 20px 16px;
    border: 1px solid var(--border);
    border-radius: 18px;
    background: var(--surface);
  }
  ul,
  ol {
    padding-left: 1.25em;
  }
  li {
    margin: 6px 0;
  }
  a {
    color: var(--accent-text);
  }
  footer {
    padding: 16px 20px 32px;
    color: var(--text-muted);
    font-size: 0.875rem;
    text-align: center;
  }
  footer a {
    display: inline-block;
    padding: 12px 8px;
    color: inherit;
  }
  .invite {
    max-width: 22rem;
    margin: auto;
    text-align: center;
  }
  .muted {
    color: var(--text-muted);
    font-size: 0.9375rem;
  }
  .code {
    padding: 14px 8px;
    border: 1.5px dashed #d4af37;
    border-radius: 12px;
    background: var(--accent-muted);
    font:
      600 1.75rem/1.3 ui-monospace,
      monospace;
    letter-spacing: 0.1em;
    user-select: all;
  }
  .button {
    display: block;
    margin: 10px 0;
    padding: 14px;
    border: 1px solid var(--border);
    border-radius: 16px;
    color: var(--text);
    font-weight: 600;
    text-decoration: none;
  }
  .button.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }
</style>`;
