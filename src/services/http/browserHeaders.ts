// Many shops refuse clients that name themselves, and send phones a page with less product data.
const USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Safari/605.1.15';

function acceptedLanguages(): string {
  const [locale = 'en'] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-u-');
  return [...new Set([locale, locale.split('-')[0], 'en'])]
    .map((tag, rank) => (rank === 0 ? tag : `${tag};q=0.${10 - rank}`))
    .join(',');
}

export function browserHeaders(accept: string): Record<string, string> {
  return { 'User-Agent': USER_AGENT, Accept: accept, 'Accept-Language': acceptedLanguages() };
}
