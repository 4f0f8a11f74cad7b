import { html } from '../../http/html';
import { emailField, form, passwordField, type Problems } from './fields';
import { page } from './layout';
import { FORGOT_PATH } from './link-pages';
import { TEXTS } from './texts';

interface FormState {
  /** The authorization request, which travels with the links to the other pages. */
  query: Record<string, string> & { screen: 'sign-in' | 'sign-up' };
  csrf: string;
  email: string;
  problems: Problems;
  sendsMail: boolean;
}

export function formPage({ query, csrf, email, problems, sendsMail }: FormState) {
  const texts = TEXTS[query.screen];
  const isSignUp = query.screen === 'sign-up';
  const queryFor = (screen: string) => new URLSearchParams({ ...query, screen }).toString();
  const startsAtPassword = Boolean(email) && !problems.email;

  const fields = html`<input type="hidden" name="csrf" value="${csrf}" />
    ${emailField(email, { problem: problems.email, isFocused: !startsAtPassword })}
    ${passwordField(isSignUp ? 'new' : 'current', {
      problem: problems.password,
      isFocused: startsAtPassword,
    })}`;
  const back = encodeURIComponent(queryFor('sign-in'));
  const forgotten = sendsMail
    ? html`<p class="footnote"><a href="${FORGOT_PATH}?back=${back}">${TEXTS.forgot.link}</a></p>`
    : html`<p class="note footnote">${TEXTS.forgot.askSupport}</p>`;

  return page(
    texts.title,
    texts.lead,
    html`${form(problems, fields, texts.submit)}
      <p class="other">
        ${texts.otherQuestion}
        <a href="/auth/authorize?${queryFor(isSignUp ? 'sign-in' : 'sign-up')}"
          >${texts.otherLink}</a
        >
      </p>
      ${!isSignUp && forgotten}`,
  );
}
