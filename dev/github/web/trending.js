const {Router} = require('express');
const {LIST_LANGUAGES, listTrendingRows} = require('../../sample_data/history');
const {escapeHtml, renderPage} = require('../html');

const PERIOD_LABELS = {
  daily: 'today',
  weekly: 'this week',
  monthly: 'this month',
};
const router = Router();

function formatSlug(language) {
  return language.toLowerCase().replaceAll(' ', '-');
}

function renderRow(
  {
    full_name: fullName,
    description,
    language,
    stars = 0,
    forks = 0,
    period_stars: gain = 0,
  },
  period,
) {
  const path = escapeHtml(`/${fullName}`);
  const [owner, name] = fullName.split('/').map(escapeHtml);
  return `<article class="Box-row">
  <div class="float-right d-flex"><a href="/login?return_to=${encodeURIComponent(path)}" rel="nofollow" class="btn-sm btn">Star</a></div>
  <h2 class="h3 lh-condensed"><a data-view-component="true" href="${path}" class="Link"><span class="text-normal">${owner} /</span> ${name}</a></h2>
  ${description ? `<p class="col-9 color-fg-muted my-1 tmp-pr-4">\n${escapeHtml(description)}\n</p>` : ''}
  <div class="f6 color-fg-muted mt-2">
    ${language ? `<span class="tmp-mr-3 d-inline-block"><span itemprop="programmingLanguage">${escapeHtml(language)}</span></span>` : ''}
    <a href="${path}/stargazers" class="Link Link--muted"> ${stars.toLocaleString('en-US')}</a>
    <a href="${path}/forks" class="Link Link--muted"> ${forks.toLocaleString('en-US')}</a>
    <span class="d-inline-block float-sm-right"> ${gain.toLocaleString('en-US')} ${gain === 1 ? 'star' : 'stars'} ${PERIOD_LABELS[period]}</span>
  </div>
</article>`;
}

router.get('/robots.txt', (request, response) => {
  response.type('text').send(request.context.state.robotsTxt);
});

router.get('/trending{/:slug}', (request, response) => {
  const {slug} = request.params;
  const period = PERIOD_LABELS[request.query.since]
    ? request.query.since
    : 'daily';
  const language = slug
    ? (LIST_LANGUAGES.find(name => formatSlug(name) === slug.toLowerCase()) ??
      slug)
    : null;
  const rows =
    request.context.state.trendingLists.get(`${period}:${language}`) ??
    listTrendingRows(0, period, language);
  const menu = LIST_LANGUAGES.map(
    name =>
      `<a role="menuitemradio" href="/trending/${encodeURIComponent(formatSlug(name))}?since=${period}">${name}</a>`,
  );
  const list =
    rows.map(row => renderRow(row, period)).join('\n') ||
    '<div class="blankslate"><h3>It looks like we don’t have any trending repositories for your choices.</h3></div>';
  response.send(
    renderPage(
      'Trending repositories',
      `<div id="languages-menuitems">${menu.join(' ')}</div><div class="Box">${list}</div>`,
    ),
  );
});

module.exports = router;
