import { html, type Markup } from '../../http/html';
import { TEXTS } from './texts';

export interface Problems {
  form?: string;
  email?: string;
  password?: string;
}

interface FieldState {
  problem?: string;
  hint?: string;
  isFocused?: boolean;
}

function field(name: 'email' | 'password', attributes: Markup, state: FieldState) {
  const { problem, hint, isFocused } = state;
  const note = problem ?? hint;
  const look = problem && 'invalid';
  return html`<div>
    <label for="${name}">${TEXTS[name]}</label>
    <div class="well ${look}">
      <input
        id="${name}"
        name="${name}"
        ${attributes}
        required
        autocapitalize="none"
        autocorrect="off"
        spellcheck="false"
        aria-invalid="${String(Boolean(problem))}"
        ${note && html`aria-describedby="${name}-note"`}
        ${isFocused && 'autofocus'}
      />
      ${name === 'password' && html`<button id="reveal" type="button" hidden>${TEXTS.show}</button>`}
    </div>
    ${note && html`<p id="${name}-note" class="note ${look}">${note}</p>`}
  </div>`;
}

export const emailField = (value: string, state: FieldState) =>
  field('email', html`type="email" autocomplete="username" value="${value}"`, state);

export const passwordField = (kind: 'new' | 'current', state: FieldState) =>
  field('password', html`type="password" autocomplete="${kind}-password"`, {
    ...state,
    hint: kind === 'new' ? TEXTS.passwordHint : undefined,
  });

/** Posts to the page's own address, so whatever is in its query travels along. */
export const form = (problems: Problems, fields: Markup, submit: string) =>
  html`<form class="card" method="post" novalidate>
    ${problems.form && html`<p class="banner" role="alert">${problems.form}</p>`} ${fields}
    <button class="submit">${submit}</button>
  </form>`;
