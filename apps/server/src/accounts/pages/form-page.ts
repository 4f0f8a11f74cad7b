import { html } from '../../http/html';
import { page } from './layout';
import { TEXTS } from './texts';

export interface Problems {
  form?: string;
  email?: string;
  password?: string;
}

interface FormState {
  /** The authorization request, which travels with the form and with the link to the other one. */
  query: Record<string, string> & { screen: 'sign-in' | 'sign-up' };
  csrf: string;
  email: string;
  problems: Problems;
}

export function formPage({ query, csrf, email, problems }: FormState) {
  const texts = TEXTS[query.screen];
  const isSignUp = query.screen === 'sign-up';
  const addressOf = (screen: string) =>
    `/auth/authorize?${new URLSearchParams({ ...query, screen }).toString()}`;
  const focused = email && !problems.email ? 'password' : 'email';

  const field = (name: 'email' | 'password', attributes: ReturnType<typeof html>, hint = '') => {
    const problem = problems[name];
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
          ${name === focused && 'autofocus'}
        />
        ${name === 'password' && html`<button id="reveal" type="button" hidden>${TEXTS.show}</button>`}
      </div>
      ${note && html`<p id="${name}-note" class="note ${look}">${note}</p>`}
    </div>`;
  };
  const passwordKind = isSignUp ? 'new-password' : 'current-password';

  return page(
    texts.title,
    texts.lead,
    html`<form class="card" method="post" action="${addressOf(query.screen)}" novalidate>
        ${problems.form && html`<p class="banner" role="alert">${problems.form}</p>`}
        <input type="hidden" name="csrf" value="${csrf}" />
        ${field('email', html`type="email" autocomplete="username" value="${email}"`)}
        ${field('password', html`type="password" autocomplete="${passwordKind}"`, texts.passwordHint)}
        <button class="submit">${texts.submit}</button>
      </form>
      <p class="other">
        ${texts.otherQuestion}
        <a href="${addressOf(isSignUp ? 'sign-in' : 'sign-up')}">${texts.otherLink}</a>
      </p>
      ${texts.footnote && html`<p class="note footnote">${texts.footnote}</p>`}`,
  );
}
