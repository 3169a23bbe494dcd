import { Parser } from 'htmlparser2';

/** A run of text, with the unvalidated `href` of the anchor around it. */
export interface HtmlRun {
  text: string;
  href?: string;
}

/** Only markup that calendars really write counts, so that `a<b` and `<sam@example.com>` stay plain text. */
const MARKUP_PATTERN =
  /<br\s*\/?>|<p>|<a\s[^<>]*href\s*=|<\/(?:a|b|i|u|p|em|strong|span|font|div|li|ul|ol|h[1-6]|table|body|html|html-blob)>/i;
const LITERAL_BRACKET_PATTERN = /<(?![!?]|\/?[a-z][a-z\d-]*(?::[a-z]+)?[\s/>])/gi;
const BLOCK_TAG_PATTERN = /^(?:p|div|ul|ol|li|tr|table|hr|pre|blockquote|h[1-6])$/;
const HIDDEN_TAGS = ['script', 'style', 'title'];
const MAX_CONSECUTIVE_BREAKS = 2;

export function isHtml(text: string): boolean {
  return MARKUP_PATTERN.test(text);
}

/** Line breaks inside text are kept, since calendars append plain text, such as dial-in details, to HTML. */
export function readHtmlRuns(html: string): HtmlRun[] {
  const runs: HtmlRun[] = [];
  let href: string | undefined;
  let isHidden = false;
  let pendingBreakCount = 0;

  function appendText(text: string, textHref?: string): void {
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.href === textHref) {
      lastRun.text += text;
    } else {
      runs.push({ text, href: textHref });
    }
  }

  function handleText(text: string): void {
    const visibleText = runs.length === 0 || pendingBreakCount > 0 ? text.trimStart() : text;
    if (isHidden || visibleText === '') return;
    const lastRun = runs.at(-1);
    if (lastRun && pendingBreakCount > 0) {
      lastRun.text = lastRun.text.trimEnd();
      appendText('\n'.repeat(Math.min(pendingBreakCount, MAX_CONSECUTIVE_BREAKS)));
    }
    pendingBreakCount = 0;
    appendText(visibleText, href);
  }

  function endLine(tagName: string): void {
    if (BLOCK_TAG_PATTERN.test(tagName)) pendingBreakCount = Math.max(pendingBreakCount, 1);
  }

  new Parser({
    ontext: handleText,
    onopentag: (tagName, attributes) => {
      endLine(tagName);
      if (tagName === 'br') pendingBreakCount++;
      if (tagName === 'li') handleText('• ');
      if (tagName === 'a') href = attributes.href;
      if (HIDDEN_TAGS.includes(tagName)) isHidden = true;
    },
    onclosetag: (tagName) => {
      endLine(tagName);
      if (tagName === 'td' || tagName === 'th') handleText(' ');
      if (tagName === 'a') href = undefined;
      if (HIDDEN_TAGS.includes(tagName)) isHidden = false;
    },
  }).end(html.replace(LITERAL_BRACKET_PATTERN, '&lt;'));

  const lastRun = runs.at(-1);
  if (lastRun) lastRun.text = lastRun.text.trimEnd();
  return runs.filter((run) => run.text !== '');
}
